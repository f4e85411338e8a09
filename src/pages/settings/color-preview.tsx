import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QWERTY_ROWS } from '@/shared/keyboard/layout/key-defs';
import { useTheme } from '@/shared/ui/theme';
import { Words } from '@/shared/ui/words';

const ROW_NAMES = ['Top', 'Middle', 'Bottom'];

export function ColorPreview(): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={styles.row}>
      {QWERTY_ROWS.map((letters, row) => (
        <View
          key={letters}
          accessible
          role="img"
          aria-label={`${ROW_NAMES[row]} QWERTY row's color`}
          style={[styles.chip, { backgroundColor: tints[row] }]}
        >
          <Words>{[...letters.slice(0, 4)].join(' ')}</Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  chip: { flex: 1, alignItems: 'center', borderRadius: 8, paddingVertical: 6 },
});
