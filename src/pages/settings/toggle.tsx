import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Row } from '@/shared/ui/row';
import { TARGET, useTheme } from '@/shared/ui/theme';
import { Words } from '@/shared/ui/words';

interface Props {
  title: string;
  note: string;
  value: boolean;
  onChange: (value: boolean) => void;
  children?: ReactNode;
}

/** The whole row is the switch, so that either thumb can reach it. */
export function Toggle({ title, note, value, onChange, children }: Props): ReactElement {
  const theme = useTheme();
  return (
    <Row>
      <Pressable
        role="switch"
        aria-label={title}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.text}>
          <Words kind="label">{title}</Words>
          <Words kind="note">{note}</Words>
        </View>
        <View
          style={[
            styles.track,
            { backgroundColor: value ? theme.accent : theme.empty, alignItems: value ? 'flex-end' : 'flex-start' },
          ]}
        >
          <View style={[styles.knob, { backgroundColor: value ? theme.onAccent : theme.quietInk }]} />
        </View>
      </Pressable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: TARGET },
  pressed: { opacity: 0.6 },
  text: { flex: 1 },
  track: { width: 52, borderRadius: 16, padding: 4 },
  knob: { width: 24, height: 24, borderRadius: 12 },
});
