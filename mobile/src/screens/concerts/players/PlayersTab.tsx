import type { Concert, ConcertItem } from '@ripieno/core/contracts/concerts';
import { buildLineup } from '@ripieno/core/music/lineup';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { ListCard } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { PickerButton } from '../../../components/fields/PickerButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Placeholder } from '../../../components/states/Placeholder';
import { useGutter } from '../../../hooks/useLayout';
import { getItemLabel, type PrepTab } from '../labels';
import { ChairSummary } from './ChairSummary';
import { InstrumentationSheet } from './InstrumentationSheet';
import { LineupList } from './LineupList';
import { SectionSheet } from './SectionSheet';

/** The composer alone, unless the programme has another of their works. */
function getChipLabel(item: ConcertItem, items: ConcertItem[]): string {
  const surname = item.work?.composerSurname;
  const isOnlyWork = items.filter(({ work }) => work?.composerSurname === surname).length === 1;
  return surname && isOnlyWork ? surname : getItemLabel(item);
}

interface WorkChipsProps {
  items: ConcertItem[];
  selectedId: string | undefined;
  onSelect: (itemId: string | undefined) => void;
}

function WorkChips({ items, selectedId, onSelect }: WorkChipsProps): ReactNode {
  const gutter = useGutter(true);
  const options = [
    { id: undefined, label: 'All works' },
    ...items.map((item) => ({ id: item.id, label: getChipLabel(item, items) })),
  ];
  return (
    <Column style={{ marginHorizontal: -gutter }}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Work"
        contentContainerStyle={{ paddingHorizontal: gutter }}
      >
        {options.map(({ id, label }) => (
          <Chip
            key={id ?? 'all'}
            role="radio"
            label={label}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

export function PlayersTab({
  concert,
  onOpenTab,
}: {
  concert: Concert;
  onOpenTab: (tab: PrepTab) => void;
}): ReactNode {
  const [selectedId, setSelectedId] = useState<string>();
  const [editedId, setEditedId] = useState<string>();
  const [openPart, setOpenPart] = useState<string>();
  const items = concert.programme.filter(({ work }) => work);
  const item = items.length === 1 ? items[0] : items.find(({ id }) => id === selectedId);
  const editedItem = items.find(({ id }) => id === editedId);
  const itemsWithoutChairs = (item ? [item] : items).filter(
    ({ sections }) => sections.length === 0,
  );
  const lineup = buildLineup(concert, item?.id);
  const openSection = lineup.find(({ part }) => part === openPart);

  if (items.length === 0) {
    return (
      <Placeholder
        icon="people-outline"
        title="No works yet"
        message="Once the programme has works, you can see here who each one needs."
        action={{ label: 'Make the programme', onPress: () => onOpenTab('programme') }}
      />
    );
  }
  return (
    <>
      {items.length > 1 && (
        <WorkChips items={items} selectedId={item?.id} onSelect={setSelectedId} />
      )}
      {item && item.sections.length > 0 && (
        <PickerButton
          label="Instrumentation"
          valueText={item.instrumentation || 'Set part by part'}
          icon="create-outline"
          onPress={() => setEditedId(item.id)}
        />
      )}
      {itemsWithoutChairs.length > 0 && (
        <ListCard>
          {itemsWithoutChairs.map((emptyItem) => (
            <ListRow
              key={emptyItem.id}
              leading={<IconTile icon="add" tone="warning" />}
              title={
                emptyItem.instrumentation ? 'Check the instrumentation' : 'Add the instrumentation'
              }
              subtitle={getItemLabel(emptyItem)}
              onPress={() => setEditedId(emptyItem.id)}
            />
          ))}
        </ListCard>
      )}
      {lineup.length > 0 && <ChairSummary concert={concert} item={item} lineup={lineup} />}
      <LineupList concert={concert} item={item} lineup={lineup} onOpen={setOpenPart} />
      {openSection && (
        <SectionSheet
          concert={concert}
          item={item}
          section={openSection}
          onClose={() => setOpenPart(undefined)}
        />
      )}
      {editedItem && (
        <InstrumentationSheet
          concert={concert}
          item={editedItem}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
