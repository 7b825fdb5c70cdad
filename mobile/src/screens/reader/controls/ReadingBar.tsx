import type { ReactNode } from 'react';
import type { ButtonAction } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import type { Paging } from '../viewport/usePaging';
import { ToolbarFrame } from './ToolbarFrame';
import { TurnButton } from './TurnButton';

interface ReadingBarProps {
  paging: Paging;
  onOpenPages: () => void;
  onOpenView: () => void;
  onMark: () => void;
  onFullScreen: () => void;
}

function BarAction({
  label,
  icon,
  onPress,
  isPrimary,
}: Required<ButtonAction> & { isPrimary?: boolean }): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onSolid' : 'primary';
  return (
    <Touchable onPress={onPress} style={[styles.action, isPrimary && styles.primaryAction]}>
      <Icon name={icon} color={color} />
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ReadingBar({
  paging,
  onOpenPages,
  onOpenView,
  onMark,
  onFullScreen,
}: ReadingBarProps): ReactNode {
  // An upright phone has no room for the longer label.
  const fullScreenLabel = useIsWideWindow() ? 'Full screen' : 'Read';
  return (
    <ToolbarFrame maxWidth={460}>
      <Row gap="xs">
        <TurnButton paging={paging} direction={-1} />
        <BarAction label="Pages" icon="grid-outline" onPress={onOpenPages} />
        <BarAction label="View" icon="options-outline" onPress={onOpenView} />
        <BarAction label={fullScreenLabel} icon="expand-outline" onPress={onFullScreen} />
        <BarAction label="Mark" icon="pencil" onPress={onMark} isPrimary />
        <TurnButton paging={paging} direction={1} />
      </Row>
    </ToolbarFrame>
  );
}

const useStyles = defineStyles(({ tones }) => ({
  action: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.control,
  },
  primaryAction: { backgroundColor: tones.accent.solid },
}));
