import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { TARGET, useTheme } from './theme';
import { Words } from './words';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'main' | 'plain' | 'danger';
}

export function Button({ label, onPress, kind = 'plain' }: Props): ReactElement {
  const theme = useTheme();
  const isMain = kind === 'main';
  const color = isMain ? theme.onAccent : kind === 'danger' ? theme.danger : theme.accent;
  const fill = (pressed: boolean): string =>
    isMain ? (pressed ? theme.pressedAccent : theme.accent) : pressed ? theme.slot : 'transparent';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill(pressed), borderColor: isMain ? theme.accent : theme.hairline },
      ]}
    >
      <Words kind="label" style={[styles.label, { color }]}>
        {label}
      </Words>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    borderRadius: TARGET / 2,
    borderWidth: 1,
    paddingHorizontal: 18,
    paddingVertical: 8,
    justifyContent: 'center',
  },
  label: { textAlign: 'center' },
});
