import { getPartCategory } from '@ripieno/core/music/parts';
import { seatPlayers } from '@ripieno/core/music/stage/seatPlayers';
import { listUnseatedPlayers } from '@ripieno/core/music/stage/sections';
import { formatCount } from '@ripieno/core/rules/text';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ExpandableListCard } from '../../components/ExpandableListCard';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { seatPlayer } from './editorActions';
import { DragSource } from './StageDragArea';
import type { EditorProps } from './useStageEditor';

const INITIAL_ROW_COUNT = 4;

export function UnseatedList({ editor }: EditorProps): ReactNode {
  const { concert, plan, sections, seats } = editor;
  const players = listUnseatedPlayers(plan, sections);
  if (players.length === 0) return null;

  const seatAllAction = {
    label: 'Seat them',
    onPress: () =>
      editor.commitPlan(
        seatPlayers(plan, concert, players, randomUUID),
        `seating ${formatCount(players.length, 'player')}`,
      ),
  };
  return (
    <>
      <SectionHeading
        title={`Not seated · ${players.length}`}
        action={seats.length >= players.length ? seatAllAction : undefined}
      />
      <ExpandableListCard initialRowCount={INITIAL_ROW_COUNT}>
        {players.map((player) => (
          <ListRow
            key={player.userId}
            title={player.displayName}
            subtitle={player.part ?? undefined}
            leading={
              <Avatar
                name={player.displayName}
                size={34}
                tone={getPartCategory(concert.parts, player.part)}
              />
            }
            onPress={() => seatPlayer(editor, player)}
            accessory={
              <DragSource icon="person" onPlace={(point) => seatPlayer(editor, player, point)}>
                {(onPress) => (
                  <RoundButton
                    icon="reorder-two"
                    label={`Seat ${player.displayName}`}
                    surface="card"
                    onPress={onPress}
                  />
                )}
              </DragSource>
            }
          />
        ))}
      </ExpandableListCard>
    </>
  );
}
