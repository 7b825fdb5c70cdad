import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsNarrowWindow } from '../hooks/useLayout';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import type { Option } from './fields/option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** Scrolls sideways when large text or a narrow screen leaves too little room. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  // In a narrow window, four tabs fit only with smaller text and padding.
  const isCompact = useIsNarrowWindow() && options.length > 3;
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.target, isCompact && styles.compactTarget]}
            >
              <View
                style={[
                  styles.segment,
                  isCompact && styles.compactSegment,
                  isSelected && styles.selected,
                ]}
              >
                <Text
                  variant={isCompact ? 'badge' : 'label'}
                  color={isSelected ? 'accent' : 'secondary'}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles(({ colors, tones, isDark }) => ({
  track: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  content: { flexGrow: 1 },
  // In a column, Yoga would grow a segment with large text to the height of the screen.
  target: { flexGrow: 1, flexDirection: 'row', minHeight: MIN_TARGET_SIZE, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.control - 3,
  },
  compactContent: { paddingHorizontal: spacing.xs },
  compactTarget: { paddingHorizontal: 0 },
  compactSegment: { paddingHorizontal: spacing.xs },
  selected: {
    backgroundColor: isDark ? tones.accent.tint : colors.surface,
    boxShadow: '0 2px 6px rgba(15, 23, 42, 0.1)',
  },
}));
