import { listSectionPlayers } from '@ripieno/core/music/stage/sections';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import type { EditorProps } from './useStageEditor';

/** Points out who is seated without a chair in any work, typically after being replaced. */
export function ExtraPlayersBanner({ editor }: EditorProps): ReactNode {
  const playingUserIds = new Set(listSectionPlayers(editor.sections).map(({ userId }) => userId));
  // A note, such as "Soloist", shows that the seat is deliberate.
  const [seat, ...otherSeats] = editor.seats.filter(
    ({ player, name, label }) => player && name && !label && !playingUserIds.has(player.userId),
  );
  if (!seat) return null;

  const subject =
    otherSeats.length > 0
      ? `${seat.name} and ${formatCount(otherSeats.length, 'other')} are`
      : `${seat.name} is`;
  return (
    <Banner
      tone="warning"
      icon="alert-circle-outline"
      message={`${subject} on the plan, but not down to play.`}
      action={{ label: 'Show', onPress: () => editor.selectMarkers([seat]) }}
    />
  );
}
