import type { RepertoireStatus } from '@ripieno/core/contracts/repertoire';
import { toOptions } from '../../components/fields/option';
import type { Tone } from '../../theme/tokens';

export const STATUS_LABELS: Record<RepertoireStatus, string> = {
  rehearsing: 'Rehearsing',
  considering: 'Considering',
  performed: 'Performed',
};

export const STATUS_OPTIONS = toOptions(STATUS_LABELS);

export const STATUS_TONES: Record<RepertoireStatus, Tone> = {
  rehearsing: 'positive',
  considering: 'warning',
  performed: 'neutral',
};
