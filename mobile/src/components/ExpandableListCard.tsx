import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { ListCard } from './Card';

const PAGE_ROW_COUNT = 50;

interface ExpandableListCardProps {
  initialRowCount: number;
  children: ReactNode[];
}

/** A `ListCard` that shows its first rows, and further ones on request. */
export function ExpandableListCard({
  initialRowCount,
  children,
}: ExpandableListCardProps): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <ListCard>
      {children.slice(0, rowCount)}
      {children.length > rowCount && (
        <Button
          variant="link"
          label={`Show more (${children.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
