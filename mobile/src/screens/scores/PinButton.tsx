import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { showToast } from '../../components/overlays/toast';
import { Touchable } from '../../components/Touchable';
import { setScorePinned } from '../../services/offlineScores';
import { MIN_TARGET_SIZE, radii } from '../../theme/tokens';
import { defineStyles, useContentColor } from '../../theme/useTheme';

// Ionicons has only a map pin.
const PUSHPIN_PATH = 'M8 3h8l-1 2v5l3 4v1H6v-1l3-4V5zM12 15v7';

export function PinButton({
  score,
  isPinned,
}: {
  score: PartScoreSummary;
  isPinned: boolean;
}): ReactNode {
  const styles = useStyles();
  const color = useContentColor(isPinned ? 'onSolid' : 'primary');

  function togglePin(): void {
    setScorePinned(score, !isPinned);
    if (!isPinned) showToast('Pinned. This part stays on this device.');
  }

  return (
    <Touchable
      aria-label={`${isPinned ? 'Unpin' : 'Pin'} ${score.workTitle}, ${score.name}`}
      onPress={togglePin}
      style={[styles.button, isPinned && styles.pinned]}
    >
      <Svg width={20} height={20} viewBox="0 0 24 24">
        <Path
          d={PUSHPIN_PATH}
          transform="rotate(40 12 12)"
          fill={isPinned ? color : 'none'}
          stroke={color}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors, tones }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  pinned: { backgroundColor: tones.accent.solid },
}));
