import type { Mark } from '@ripieno/core/contracts/attendance';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tokens';

export const MARK_STYLES: Record<Mark, { icon: IconName; tone: Tone }> = {
  present: { icon: 'checkmark', tone: 'positive' },
  late: { icon: 'time-outline', tone: 'warning' },
  absent: { icon: 'close', tone: 'negative' },
  excused: { icon: 'remove', tone: 'neutral' },
};
