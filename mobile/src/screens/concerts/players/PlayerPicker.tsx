import type { Assignment, Player } from '@ripieno/core/contracts/chairs';
import { assignChair as previewAssignment } from '@ripieno/core/music/chairAssignment';
import { listPlayedParts } from '@ripieno/core/music/lineup';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import type { Option } from '../../../components/fields/option';
import { SelectSheet } from '../../../components/fields/SelectField';
import { assignChair } from '../../../services/chairs';
import { describeAnswer } from '../chairLabels';
import { listScopeItems, type Scope } from './scope';

interface PlayerPickerProps extends Scope {
  chair: Omit<Assignment, 'userId' | 'itemId'>;
  onClose: () => void;
}

/**
 * Offers everyone who has not said no: first the part's own players, and unassigned players before
 * assigned ones.
 */
export function PlayerPicker({ chair, onClose, ...scope }: PlayerPickerProps): ReactNode {
  const { concert, item } = scope;
  const programme = listScopeItems(scope);
  const toAssignment = (userId: string | null): Assignment => ({
    ...chair,
    itemId: item?.id,
    userId,
  });
  const canTakeChair = ({ userId, isActive, answer }: Player): boolean =>
    isActive &&
    answer !== 'no' &&
    programme.some(({ sections }) =>
      previewAssignment(sections, toAssignment(userId), concert.players),
    );

  const options: Option<string | null>[] = concert.players
    .filter(canTakeChair)
    .map((player) => {
      const playedParts = listPlayedParts({ programme }, player.userId);
      return {
        value: player.userId,
        label: player.displayName,
        detail: joinDetails(
          player.part,
          playedParts.length === 0 && 'Has no chair',
          playedParts.some((part) => part !== player.part) && `Now in ${playedParts.join(', ')}`,
          describeAnswer(player),
        ),
        sortKey: (player.part === chair.part ? 0 : 2) + Math.min(playedParts.length, 1),
      };
    })
    .sort((first, second) => first.sortKey - second.sortKey);
  const holder = concert.players.find(({ userId }) => userId === chair.holderId);
  if (holder)
    options.unshift({ value: null, label: 'Nobody', detail: `${holder.displayName} sits out` });

  return (
    <SelectSheet
      label={holder ? `Replace ${holder.displayName}` : `Add to ${chair.part}`}
      options={options}
      value={chair.holderId}
      onChange={(userId) => assignChair(concert.id, toAssignment(userId))}
      onClose={onClose}
    />
  );
}
