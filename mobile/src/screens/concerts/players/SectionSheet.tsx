import type { Assignment, Player } from '@ripieno/core/contracts/chairs';
import type { LineupSection } from '@ripieno/core/music/lineup';
import { getPartCategory } from '@ripieno/core/music/parts';
import { joinDetails } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { ReorderList } from '../../../components/ReorderList';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { orderSection } from '../../../services/chairs';
import { describeAnswer, describeChair, describeUserChair } from '../chairLabels';
import { getItemLabel } from '../labels';
import { GapMarker } from './GapMarker';
import { PlayerPicker } from './PlayerPicker';
import { listScopeSections, type Scope } from './scope';

const AVATAR_SIZE = 36;
// Below more rows than this, a gap would be out of view.
const MAX_ROWS_ABOVE_GAPS = 6;

type ChairAddress = Pick<Assignment, 'holderId' | 'position'>;

interface SectionSheetProps extends Scope {
  section: LineupSection;
  onClose: () => void;
}

/** The players and gaps of one part, in one work or in the whole programme. */
export function SectionSheet({ section, onClose, ...scope }: SectionSheetProps): ReactNode {
  const { concert, item } = scope;
  const { part, players, declinedPlayers, gapPositions } = section;
  const [pickedChair, setPickedChair] = useState<ChairAddress | null>(null);
  const workSections = listScopeSections(scope, part);
  const itemSection = item && workSections[0];
  const showsGapsFirst = gapPositions[0] === 1 || players.length > MAX_ROWS_ABOVE_GAPS;
  const canAddPlayer =
    gapPositions.length === 0 &&
    (item !== undefined || workSections.some(({ isRosterSized }) => isRosterSized));

  function describePlayer(player: Player): string {
    const chair = item && describeUserChair(concert.parts, item, player.userId);
    const positions = workSections
      .map(({ chairs }) => chairs.findIndex(({ userId }) => userId === player.userId) + 1)
      .filter((position) => position > 0);
    return joinDetails(
      chair && chair !== part ? chair : `Chair ${Math.min(...positions)}`,
      positions.length < workSections.length &&
        `${positions.length} of ${workSections.length} works`,
      player.part !== part && player.part && `From ${player.part}`,
      player.isGuest && 'Guest',
      player.answer !== 'yes' && describeAnswer(player),
    );
  }

  function renderGap(position: number, gapIndex: number): ReactNode {
    const decliner = itemSection
      ? declinedPlayers.find(({ userId }) => userId === itemSection.chairs[position - 1]?.userId)
      : declinedPlayers[gapIndex];
    return (
      <ListRow
        key={position}
        leading={<GapMarker size={AVATAR_SIZE} />}
        title={`Fill chair ${position}`}
        subtitle={joinDetails(
          itemSection && describeChair(concert.parts, itemSection, position - 1),
          decliner && `${decliner.displayName} said no`,
        )}
        onPress={() => setPickedChair({ holderId: decliner?.userId, position: item && position })}
      />
    );
  }

  return (
    <>
      <Sheet
        title={part}
        onClose={onClose}
        footer={
          canAddPlayer && (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label="Add a player"
              onPress={() => setPickedChair({})}
            />
          )
        }
      >
        <Text variant="detail" color="secondary">
          {item ? `In ${getItemLabel(item)} only.` : 'In every work.'} Tap a name to replace it, or
          drag its handle to change the order.
        </Text>
        <Column gap="none">
          {showsGapsFirst && gapPositions.map(renderGap)}
          <ReorderList
            items={players}
            getKey={({ userId }) => userId}
            getLabel={({ displayName }) => displayName}
            renderItem={(player) => (
              <ListRow
                leading={
                  <Avatar
                    name={player.displayName}
                    size={AVATAR_SIZE}
                    tone={getPartCategory(concert.parts, part)}
                  />
                }
                title={player.displayName}
                subtitle={describePlayer(player)}
                trailing={false}
                onPress={() => setPickedChair({ holderId: player.userId })}
              />
            )}
            onReorder={(rankedPlayers) =>
              orderSection(concert.id, {
                itemId: item?.id,
                part,
                userIds: rankedPlayers.map(({ userId }) => userId),
              })
            }
          />
          {!showsGapsFirst && gapPositions.map(renderGap)}
        </Column>
      </Sheet>
      {pickedChair && (
        <PlayerPicker
          {...scope}
          chair={{ part, ...pickedChair }}
          onClose={() => setPickedChair(null)}
        />
      )}
    </>
  );
}
