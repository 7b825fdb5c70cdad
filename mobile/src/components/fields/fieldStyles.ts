import { radii, spacing } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

export const useFieldStyles = defineStyles(({ colors, tones }) => ({
  box: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  padded: {
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  focused: { borderColor: tones.accent.text, boxShadow: `0 0 0 1px ${tones.accent.text}` },
  invalid: { borderColor: tones.negative.text },
  // The box shows the focus, so the browser's own ring is hidden.
  input: { backgroundColor: 'transparent', outlineWidth: 0, outlineStyle: 'solid' },
}));
