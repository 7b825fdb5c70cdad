import type { Concert } from '@ripieno/core/contracts/concerts';
import type { Performer } from '@ripieno/core/contracts/performers';
import { getPartCategory } from '@ripieno/core/music/parts';
import { groupBy } from '@ripieno/core/rules/collections';
import { Fragment, type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { toNameOptions } from '../../components/fields/option';
import { SelectSheet } from '../../components/fields/SelectField';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/overlays/toast';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Placeholder } from '../../components/states/Placeholder';
import { removePerformer, savePerformer, usePerformerList } from '../../services/performers';
import { ConcertGate } from './ConcertGate';

const FINAL_MESSAGE =
  'This is the concert’s record. Each name here has it in their performance history.';
const FOLLOWING_MESSAGE =
  'This list follows the roll call or, without one, the chairs and answers. Once you correct it, it stays as you leave it.';

interface PerformerSectionsProps {
  concert: Concert;
  performers: Performer[];
  onChangePart: (performer: Performer) => void;
}

function PerformerSections({
  concert,
  performers,
  onChangePart,
}: PerformerSectionsProps): ReactNode {
  async function removeWithUndo({ userId, displayName, part }: Performer): Promise<void> {
    await removePerformer(concert.id, userId);
    showToast(`${displayName} removed`, {
      label: 'Undo',
      onPress: () => savePerformer(concert.id, userId, part),
    });
  }

  // A recorded part may no longer be on the group's list, so the sections come from the performers.
  const performersByPart = groupBy(performers, ({ part }) => part);
  return Array.from(performersByPart, ([part, sectionPerformers]) => (
    <Fragment key={String(part)}>
      <SectionHeading title={part ?? 'No part'} note={String(sectionPerformers.length)} />
      <ListCard>
        {sectionPerformers.map((performer) => (
          <ListRow
            key={performer.userId}
            leading={
              <Avatar
                name={performer.displayName}
                size={34}
                tone={getPartCategory(concert.parts, part)}
              />
            }
            title={performer.displayName}
            accessory={
              <>
                <RoundButton
                  icon="swap-horizontal"
                  label={`Change the part of ${performer.displayName}`}
                  surface="card"
                  onPress={() => onChangePart(performer)}
                />
                <RoundButton
                  icon="close"
                  label={`Remove ${performer.displayName}`}
                  surface="card"
                  onPress={() => removeWithUndo(performer)}
                />
              </>
            }
          />
        ))}
      </ListCard>
    </Fragment>
  ));
}

function PerformerEditor({ concert }: { concert: Concert }): ReactNode {
  const [isAdding, setAdding] = useState(false);
  const [editedPerformer, setEditedPerformer] = useState<Performer | null>(null);
  return (
    <DetailFrame
      header={<TitleBar title="Performers" subtitle={concert.title} />}
      resource={usePerformerList(concert.id)}
      footer={
        <Button icon="person-add-outline" label="Add a performer" onPress={() => setAdding(true)} />
      }
    >
      {({ performers, candidates, isFinal }) => (
        <>
          {performers.length === 0 ? (
            <Placeholder
              icon="people-outline"
              title="Nobody is listed"
              message="Add those who took part, and the concert appears in their performance history."
            />
          ) : (
            <Banner
              icon="information-circle-outline"
              message={isFinal ? FINAL_MESSAGE : FOLLOWING_MESSAGE}
            />
          )}
          <PerformerSections
            concert={concert}
            performers={performers}
            onChangePart={setEditedPerformer}
          />
          {isAdding && (
            <SelectSheet
              label="Who else took part?"
              options={candidates.map(({ userId, displayName, part }) => ({
                value: userId,
                label: displayName,
                detail: part ?? undefined,
              }))}
              value={null}
              onChange={(userId) =>
                savePerformer(
                  concert.id,
                  userId,
                  candidates.find((person) => person.userId === userId)?.part ?? null,
                )
              }
              onClose={() => setAdding(false)}
            />
          )}
          {editedPerformer && (
            <SelectSheet
              label={`Part of ${editedPerformer.displayName}`}
              options={toNameOptions(concert.parts)}
              value={editedPerformer.part}
              onChange={(part) => savePerformer(concert.id, editedPerformer.userId, part)}
              onClose={() => setEditedPerformer(null)}
            />
          )}
        </>
      )}
    </DetailFrame>
  );
}

/** Lets a manager correct who took part in a past concert. */
export function PerformersScreen({ performanceId }: { performanceId: string }): ReactNode {
  return (
    <ConcertGate performanceId={performanceId} title="Performers" requiresManager>
      {({ concert }) => <PerformerEditor concert={concert} />}
    </ConcertGate>
  );
}
