import { useNavigation } from '@react-navigation/native';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { formatDateTime, getWallDate } from '@ripieno/core/rules/wallClock';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { OptionRow } from '../../../components/fields/OptionRow';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { linkRehearsals } from '../../../services/concerts';
import { updateEvent, useEvents } from '../../../services/events';

/** Links the upcoming rehearsals that prepare `concert`. */
export function RehearsalsCard({ concert }: { concert: Concert }): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const rehearsals = (useEvents(concert.groupId, 'upcoming').data ?? []).filter(
    ({ type, isCancelled, startsAt }) =>
      type === 'rehearsal' && !isCancelled && new Date(startsAt) < new Date(concert.startsAt),
  );
  const linkedCount = rehearsals.filter(({ performanceId }) => performanceId === concert.id).length;
  const unlinkedIds = rehearsals.filter(({ performanceId }) => !performanceId).map(({ id }) => id);

  function planRehearsals(): void {
    setOpen(false);
    navigation.navigate('NewEvent', {
      groupId: concert.groupId,
      performanceId: concert.id,
      repeat: 'weekly',
      until: getWallDate(concert.startsAt),
    });
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="Rehearsals"
          subtitle={
            linkedCount > 0
              ? `${formatCount(linkedCount, 'rehearsal')} to go`
              : 'Choose those that prepare this concert'
          }
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet
          title="Rehearsals"
          onClose={() => setOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon="add"
              label="Plan rehearsals"
              onPress={planRehearsals}
            />
          }
        >
          <Text color="secondary">
            {rehearsals.length > 0
              ? 'A ticked rehearsal shows this programme, and the concert’s guests are called to it.'
              : 'No rehearsals are scheduled before this concert.'}
          </Text>
          {unlinkedIds.length > 1 && (
            <Button
              icon="checkmark-done"
              label={`Tick ${unlinkedIds.length < rehearsals.length ? 'the other' : 'all'} ${unlinkedIds.length}`}
              onPress={() => linkRehearsals(concert.id, unlinkedIds)}
            />
          )}
          <Column gap="none">
            {rehearsals.map(({ id, title, startsAt, performanceId }) => {
              const isLinked = performanceId === concert.id;
              return (
                <OptionRow
                  key={id}
                  role="checkbox"
                  label={formatDateTime(startsAt)}
                  detail={joinDetails(title, performanceId && !isLinked && 'For another concert')}
                  isSelected={isLinked}
                  onPress={() => updateEvent(id, { performanceId: isLinked ? null : concert.id })}
                />
              );
            })}
          </Column>
        </Sheet>
      )}
    </>
  );
}
