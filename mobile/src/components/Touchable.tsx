import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useAction } from '../hooks/useAction';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** May be async: see `useAction`. */
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while pressed, busy or disabled. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const { run, isRunning } = useAction(onPress);
  return (
    <Pressable
      role="button"
      onPress={run}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        (pressed || isRunning) && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.5 } });
