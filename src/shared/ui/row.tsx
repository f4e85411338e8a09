import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

/** A part of a screen, under a hairline. */
export function Row({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.row, { borderColor: useTheme().hairline }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingTop: 14, gap: 8 },
});
