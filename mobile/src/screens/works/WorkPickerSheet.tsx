import type {
  RepertoireAddition,
  RepertoireEntry,
  RepertoireStatus,
} from '@ripieno/core/contracts/repertoire';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { Column } from '../../components/Stack';
import { ResourceView } from '../../components/states/ResourceView';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { addRepertoireWork, useRepertoire } from '../../services/repertoire';
import { useWorkSearch } from '../../services/works';
import { filterRepertoire } from '../repertoire/filterRepertoire';
import { NewWorkSheet } from './NewWorkSheet';
import { WorkChoices } from './WorkChoices';

const MAX_REPERTOIRE_CHOICES = 8;
const MAX_CATALOGUE_CHOICES = 20;

interface WorkPickerSheetProps {
  groupId: string;
  /** The status of a work that is new to the repertoire. */
  status?: RepertoireStatus;
  /** Receives the work once it is in the repertoire. The caller closes the sheet. */
  onPick: (work: RepertoireEntry) => unknown;
  onClose: () => void;
}

export function WorkPickerSheet({
  groupId,
  status,
  onPick,
  onClose,
}: WorkPickerSheetProps): ReactNode {
  const [text, setText] = useState('');
  const [isAddingNew, setAddingNew] = useState(false);
  // The sheet keeps its full height, so that the search field stays still while results change.
  const listStyle = { minHeight: useWindowDimensions().height };
  const entries = filterRepertoire(useRepertoire(groupId).data ?? [], text).slice(
    0,
    MAX_REPERTOIRE_CHOICES,
  );
  const results = useWorkSearch({
    q: useDebouncedValue(text.trim()),
    limit: MAX_CATALOGUE_CHOICES,
  });

  async function addWork(addition: RepertoireAddition): Promise<void> {
    await onPick(await addRepertoireWork(groupId, { ...addition, status }));
  }
  const chooseWork = (workId: string): Promise<void> => addWork({ workId });

  if (isAddingNew) {
    return (
      <NewWorkSheet
        groupId={groupId}
        initialTitle={text}
        onAdd={addWork}
        onClose={() => setAddingNew(false)}
      />
    );
  }
  return (
    <Sheet
      title="Choose a work"
      onClose={onClose}
      toolbar={<SearchField label="Search works" value={text} onChange={setText} autoFocus />}
      footer={
        <Button
          variant="secondary"
          icon="create-outline"
          label="Add a new work"
          onPress={() => setAddingNew(true)}
        />
      }
    >
      <Column style={listStyle}>
        <WorkChoices heading="Your repertoire" works={entries} onChoose={chooseWork} />
        <ResourceView resource={results}>
          {(works) =>
            works.length + entries.length > 0 ? (
              <WorkChoices
                heading="Catalogue"
                works={works.filter(({ id }) => !entries.some((entry) => entry.id === id))}
                onChoose={chooseWork}
              />
            ) : (
              <Text color="secondary" isCentered>
                Nothing matches. Try fewer words, or add it as a new work.
              </Text>
            )
          }
        </ResourceView>
      </Column>
    </Sheet>
  );
}
