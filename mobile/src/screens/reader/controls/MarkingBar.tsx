import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import { orderStamps } from '@ripieno/core/ink/stamps';
import { getPartCategory } from '@ripieno/core/music/parts';
import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Icon, type IconName } from '../../../components/Icon';
import { RoundButton } from '../../../components/RoundButton';
import { Row } from '../../../components/Stack';
import { useIsWideWindow } from '../../../hooks/useLayout';
import { useGroup } from '../../../services/groups';
import { getDisplayColor, HIGHLIGHTER_COLORS, PEN_COLORS } from '../../../theme/inkColors';
import {
  COLUMN_WIDTH,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  WIDE_COLUMN_WIDTH,
} from '../../../theme/tokens';
import { defineStyles } from '../../../theme/useTheme';
import type { Tool } from '../ink/tools';
import type { Marking } from '../ink/useMarking';
import { updateReaderSettings, useReaderSettings } from '../settings';
import type { Paging } from '../viewport/usePaging';
import { ToolbarFrame } from './ToolbarFrame';
import { ColorButton, StampButton, ToolButton } from './ToolButtons';
import { TurnButton } from './TurnButton';

const TOOLS: { tool: Tool; label: string; icon: IconName }[] = [
  { tool: 'hand', label: 'Move page', icon: 'hand-left-outline' },
  { tool: 'pen', label: 'Pen', icon: 'pencil' },
  { tool: 'highlighter', label: 'Highlighter', icon: 'brush-outline' },
  { tool: 'text', label: 'Text', icon: 'text' },
  { tool: 'eraser', label: 'Eraser', icon: 'backspace-outline' },
];

function ToolRow({ marking: { tool, selectTool, history } }: { marking: Marking }): ReactNode {
  return (
    <Row gap="none" justify="space-between">
      {TOOLS.map((option) => (
        <ToolButton
          key={option.tool}
          label={option.label}
          isSelected={option.tool === tool}
          onPress={() => selectTool(option.tool)}
        >
          <Icon name={option.icon} size={22} color={option.tool === tool ? 'onSolid' : 'primary'} />
        </ToolButton>
      ))}
      <ToolButton label="Undo" isDisabled={!history.canUndo} onPress={history.undoChange}>
        <Icon name="arrow-undo-outline" size={22} />
      </ToolButton>
      <ToolButton label="Redo" isDisabled={!history.canRedo} onPress={history.redoChange}>
        <Icon name="arrow-redo-outline" size={22} />
      </ToolButton>
    </Row>
  );
}

const PaletteRow = memo(function PaletteRow({
  score,
  tool,
  selectTool,
}: Pick<Marking, 'tool' | 'selectTool'> & { score: PartScoreSummary }): ReactNode {
  const styles = useStyles();
  const settings = useReaderSettings();
  const settingName = tool === 'highlighter' ? 'highlighterColor' : 'penColor';
  const groupParts = useGroup(score.groupId).data?.parts ?? [];
  const stamps = orderStamps(score.parts.map((part) => getPartCategory(groupParts, part)));

  function selectColor(value: string): void {
    updateReaderSettings({ [settingName]: value });
    if (tool === 'hand' || tool === 'eraser') selectTool('pen');
  }

  return (
    <Row gap="none">
      {(tool === 'highlighter' ? HIGHLIGHTER_COLORS : PEN_COLORS).map((color) => (
        <ColorButton
          key={color.value}
          label={color.label}
          color={getDisplayColor(color.value, settings.isDimmed)}
          isSelected={color.value === settings[settingName]}
          onPress={() => selectColor(color.value)}
        />
      ))}
      <View style={styles.divider} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {stamps.map((stamp) => (
          <StampButton
            key={stamp}
            stamp={stamp}
            isSelected={stamp === tool}
            onSelect={selectTool}
          />
        ))}
      </ScrollView>
    </Row>
  );
});

interface MarkingBarProps {
  score: PartScoreSummary;
  marking: Marking;
  paging: Paging;
  onOpenOptions: () => void;
  onDone: () => void;
  onHeightChange: (height: number) => void;
}

export function MarkingBar({
  score,
  marking,
  paging,
  onOpenOptions,
  onDone,
  onHeightChange,
}: MarkingBarProps): ReactNode {
  const styles = useStyles();
  const { isStylusOnly } = useReaderSettings();
  const isWide = useIsWideWindow();

  const actions = (
    <Row justify="space-between" style={styles.actions}>
      <Row gap="xs" style={styles.actionGroup}>
        <TurnButton paging={paging} direction={-1} />
        <TurnButton paging={paging} direction={1} />
      </Row>
      <Row gap="xs" style={styles.actionGroup}>
        {isStylusOnly ? (
          <Chip label="Stylus only" icon="options-outline" onPress={onOpenOptions} />
        ) : (
          <RoundButton
            label="Sizes and stamps"
            icon="options-outline"
            surface="card"
            onPress={onOpenOptions}
          />
        )}
        <Button label="Done" onPress={onDone} style={styles.done} />
      </Row>
    </Row>
  );
  return (
    <ToolbarFrame
      maxWidth={isWide ? WIDE_COLUMN_WIDTH : COLUMN_WIDTH}
      accessories={!isWide && actions}
      onHeightChange={onHeightChange}
    >
      <PaletteRow score={score} tool={marking.tool} selectTool={marking.selectTool} />
      {isWide ? (
        <Row justify="space-between">
          <ToolRow marking={marking} />
          {actions}
        </Row>
      ) : (
        <ToolRow marking={marking} />
      )}
    </ToolbarFrame>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  actions: { pointerEvents: 'box-none' },
  // Opaque, because a zoomed page passes underneath.
  actionGroup: { padding: 2, borderRadius: radii.pill, backgroundColor: colors.surface },
  done: { minHeight: MIN_TARGET_SIZE, borderRadius: radii.pill },
  divider: { width: 1, height: 24, marginHorizontal: spacing.xs, backgroundColor: colors.divider },
}));
