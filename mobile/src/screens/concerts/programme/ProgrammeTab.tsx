import type { Concert } from '@ripieno/core/contracts/concerts';
import { buildRunningOrder } from '@ripieno/core/music/programme';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { ReorderList } from '../../../components/ReorderList';
import { Row } from '../../../components/Stack';
import { Placeholder } from '../../../components/states/Placeholder';
import { Touchable } from '../../../components/Touchable';
import { TwoPanes } from '../../../components/TwoPanes';
import { useClientId } from '../../../hooks/useClientId';
import { addProgrammeItem, orderProgramme } from '../../../services/concerts';
import { WorkPickerSheet } from '../../works/WorkPickerSheet';
import type { ConcertProps } from '../ConcertGate';
import { getItemLabel } from '../labels';
import { ProgrammeLine } from '../ProgrammeLine';
import { ConcertDetails } from './ConcertDetails';
import { ItemSheet } from './ItemSheet';
import { RunningTimeCard } from './RunningTimeCard';

function AddWorkSheet({ concert, onClose }: { concert: Concert; onClose: () => void }): ReactNode {
  const attemptId = useClientId();
  return (
    <WorkPickerSheet
      groupId={concert.groupId}
      onPick={async ({ id: workId }) => {
        await addProgrammeItem(concert.id, { workId, clientId: `${attemptId}-${workId}` });
        onClose();
      }}
      onClose={onClose}
    />
  );
}

function RunningOrderEditor({ concert }: { concert: Concert }): ReactNode {
  const [openItemId, setOpenItemId] = useState<string | null>(null);
  const openItem = concert.programme.find(({ id }) => id === openItemId);
  const showsTime = concert.eventId !== null;
  return (
    <>
      <ListCard>
        <ReorderList
          items={buildRunningOrder(concert).timedItems}
          getKey={({ item }) => item.id}
          getLabel={({ item }) => getItemLabel(item)}
          renderItem={({ item, startsAt }) => (
            <Touchable onPress={() => setOpenItemId(item.id)}>
              <ProgrammeLine item={item} startsAt={startsAt} showsTime={showsTime}>
                {showsTime && item.durationMinutes === null && (
                  <Badge tone="warning" icon="time-outline" label="Add its length" />
                )}
              </ProgrammeLine>
            </Touchable>
          )}
          onReorder={(timedItems) =>
            orderProgramme(
              concert.id,
              timedItems.map(({ item }) => item.id),
            )
          }
        />
      </ListCard>
      {openItem && (
        <ItemSheet concert={concert} item={openItem} onClose={() => setOpenItemId(null)} />
      )}
    </>
  );
}

export function ProgrammeTab({ concert, group }: ConcertProps): ReactNode {
  const [isAddingWork, setAddingWork] = useState(false);
  const addWorkAction = {
    icon: 'add',
    label: 'Add a work',
    onPress: () => setAddingWork(true),
  } as const;
  const isEmpty = concert.programme.length === 0;
  return (
    <TwoPanes>
      <>
        {isEmpty ? (
          <Placeholder
            icon="musical-notes-outline"
            title="What are you performing?"
            message="Pick from your repertoire or the catalogue. Known lengths and instrumentation come with each work."
            action={addWorkAction}
          />
        ) : (
          <>
            <RunningOrderEditor concert={concert} />
            <Row align="stretch" wraps>
              <Button {...addWorkAction} style={styles.button} />
              <Button
                variant="secondary"
                label="Add an interval"
                onPress={() => addProgrammeItem(concert.id, { workId: null })}
                style={styles.button}
              />
            </Row>
          </>
        )}
        {isAddingWork && <AddWorkSheet concert={concert} onClose={() => setAddingWork(false)} />}
      </>
      <>
        {!isEmpty && concert.eventId !== null && <RunningTimeCard concert={concert} />}
        <ConcertDetails concert={concert} group={group} />
      </>
    </TwoPanes>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
