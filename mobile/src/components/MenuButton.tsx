import { type ReactNode, useState } from 'react';
import type { IconName } from './Icon';
import { type MenuItem, MenuRow } from './MenuCard';
import { Sheet } from './overlays/Sheet';
import { RoundButton } from './RoundButton';
import { Column } from './Stack';

interface MenuButtonProps {
  icon?: IconName;
  /** Names the button and titles the sheet. */
  label: string;
  /** `false` entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
}

/** A title bar button that opens a sheet of actions. Choosing one closes the sheet. */
export function MenuButton({
  icon = 'ellipsis-horizontal',
  label,
  items,
}: MenuButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function selectItem(item: MenuItem): unknown {
    setOpen(false);
    return item.onPress();
  }

  return (
    <>
      <RoundButton icon={icon} label={label} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Column gap="none">
            {items.map(
              (item) =>
                item && <MenuRow key={item.title} {...item} onPress={() => selectItem(item)} />,
            )}
          </Column>
        </Sheet>
      )}
    </>
  );
}
