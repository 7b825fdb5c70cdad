import type { Charge, DuesItem } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { MenuButton } from '../../components/MenuButton';
import { goBack } from '../../navigation/rootNavigationRef';
import { confirmWithdrawal } from './confirmedActions';
import { CorrectItemSheet, ExtendBillSheet } from './ItemSheets';

interface ItemMenuProps {
  group: Group;
  item: DuesItem;
  charges: Charge[];
}

/** A title bar button for the changes that concern a whole item. */
export function ItemMenu(props: ItemMenuProps): ReactNode {
  const { charges } = props;
  const [openSheet, setOpenSheet] = useState<'correct' | 'extend' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const unpaidCharges = charges.filter(({ status }) => status === 'open');

  async function withdrawUnpaidCharges(): Promise<void> {
    const isWithdrawn = await confirmWithdrawal(unpaidCharges);
    if (isWithdrawn && unpaidCharges.length === charges.length) goBack();
  }

  return (
    <>
      <MenuButton
        label="Change this bill"
        items={[
          {
            icon: 'pencil-outline',
            title: 'Correct this bill',
            subtitle: 'Its name, amount or due date',
            onPress: () => setOpenSheet('correct'),
          },
          {
            icon: 'person-add-outline',
            title: 'Bill someone else',
            subtitle: 'For a late joiner',
            onPress: () => setOpenSheet('extend'),
          },
          unpaidCharges.length > 0 && {
            icon: 'trash-outline',
            tone: 'negative',
            title: 'Withdraw unpaid charges',
            subtitle: 'For a bill sent by mistake',
            onPress: withdrawUnpaidCharges,
          },
        ]}
      />
      {openSheet === 'correct' && <CorrectItemSheet {...props} onClose={closeSheet} />}
      {openSheet === 'extend' && <ExtendBillSheet {...props} onClose={closeSheet} />}
    </>
  );
}
