import { describeSeat, type Seat } from '@ripieno/core/music/stage/seats';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { getSeatTitle } from './labels';

export function SeatRow({ seat, accessory }: { seat: Seat; accessory?: ReactNode }): ReactNode {
  const { name, player, instrument } = seat;
  return (
    <ListRow
      title={getSeatTitle(seat)}
      subtitle={joinDetails(
        describeSeat(seat),
        player?.answer === 'no' && `${player.displayName} said no`,
      )}
      leading={<Avatar name={name || '+'} tone={instrument?.category ?? 'other'} />}
      accessory={accessory}
    />
  );
}
