import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FrostedBar } from '../components/FrostedBar';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { COLUMN_WIDTH, spacing } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Home: 'home',
  Schedule: 'calendar',
  Scores: 'musical-notes',
  Browse: 'compass',
  Community: 'chatbubbles',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <FrostedBar
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof TabRoutes];
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
            <Text
              variant="badge"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </FrostedBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH + 2 * spacing.lg,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  tab: {
    flexGrow: 1,
    // Not a percentage, which Yoga would take from the window's width instead of the bar's.
    minWidth: 53,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11.5 },
});
