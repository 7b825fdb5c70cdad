import { useNavigation } from '@react-navigation/native';
import type { DuesItem, DuesReport } from '@ripieno/core/contracts/dues';
import type { Group } from '@ripieno/core/contracts/groups';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { toOptions } from '../../components/fields/option';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { MenuButton } from '../../components/MenuButton';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Placeholder } from '../../components/states/Placeholder';
import { exportDues, useDuesReport } from '../../services/dues';
import { GroupGate } from '../groups/GroupGate';
import { AnalysisView } from './AnalysisView';
import { BillsView } from './BillsView';
import { DebtorsView } from './DebtorsView';
import { InstructionsEditor } from './InstructionsEditor';

const TAB_LABELS = { bills: 'Bills', analysis: 'Analysis', debtors: 'Who owes' };

function ExportButton({ group }: { group: Group }): ReactNode {
  return (
    <MenuButton
      icon="download-outline"
      label="Export CSV"
      items={[
        {
          icon: 'people-outline',
          title: 'Every charge',
          subtitle: 'Who, how much, status and payment',
          onPress: () => exportDues(group, 'charges'),
        },
        {
          icon: 'receipt-outline',
          title: 'Totals by item',
          subtitle: 'Billed, paid, waived and outstanding',
          onPress: () => exportDues(group, 'items'),
        },
      ]}
    />
  );
}

function GroupDues({ group }: { group: Group }): ReactNode {
  const groupId = group.id;
  const navigation = useNavigation();
  const resource = useDuesReport(groupId);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('bills');
  const hasItems = Boolean(resource.data?.items.length);
  const openItem = ({ id: itemId }: DuesItem): void =>
    navigation.navigate('DuesItem', { groupId, itemId });

  function renderReport(report: DuesReport): ReactNode {
    if (!hasItems) {
      return (
        <>
          <Placeholder
            icon="wallet-outline"
            title="No bills yet"
            message="Bill everyone, a section or a few people at once, then confirm payments as they arrive."
          />
          <InstructionsEditor groupId={groupId} text={report.paymentInstructions} />
        </>
      );
    }
    if (tab === 'analysis') return <AnalysisView items={report.items} onOpenItem={openItem} />;
    if (tab === 'debtors') return <DebtorsView group={group} />;
    return <BillsView groupId={groupId} report={report} onOpenItem={openItem} />;
  }

  const header = (
    <>
      <TitleBar title="Dues" subtitle={group.name}>
        {hasItems && <ExportButton group={group} />}
      </TitleBar>
      {hasItems && <SegmentedTabs options={toOptions(TAB_LABELS)} value={tab} onChange={setTab} />}
    </>
  );
  const footer = (
    <Button
      icon="add"
      label="New bill"
      onPress={() => navigation.navigate('NewBill', { groupId })}
    />
  );
  return (
    <DetailFrame header={header} footer={footer} resource={resource} contentKey={tab}>
      {renderReport}
    </DetailFrame>
  );
}

export function DuesAdminScreen({ groupId }: { groupId: string }): ReactNode {
  return (
    <GroupGate groupId={groupId} title="Dues" requiresManager>
      {(group) => <GroupDues group={group} />}
    </GroupGate>
  );
}
