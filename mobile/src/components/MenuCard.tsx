import type { ReactNode } from 'react';
import type { Tone } from '../theme/tokens';
import { Badge } from './Badge';
import { ListCard } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SectionHeading } from './SectionHeading';

export interface MenuItem {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** The count of pending records on the item's screen. */
  count?: number;
  onPress: () => unknown;
}

export function MenuRow({ icon, tone, count, ...rowProps }: MenuItem): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={count ? <Badge tone="warning" label={`${count} waiting`} /> : undefined}
      {...rowProps}
    />
  );
}

interface MenuCardProps {
  heading?: string;
  tone?: Tone;
  /** `false` entries are skipped, so that an item can be conditional. */
  items: (MenuItem | false)[];
}

export function MenuCard({ heading, tone, items }: MenuCardProps): ReactNode {
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;
  return (
    <>
      {heading ? <SectionHeading title={heading} /> : null}
      <ListCard>
        {visibleItems.map((item) => (
          <MenuRow key={item.title} tone={tone} {...item} />
        ))}
      </ListCard>
    </>
  );
}
