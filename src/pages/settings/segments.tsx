import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Row } from '@/shared/ui/row';
import { TARGET, useTheme } from '@/shared/ui/theme';
import { Words } from '@/shared/ui/words';

interface Props<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value;
  /** Also called for the segment that is already selected, since the keyboard may hold the other. */
  onChoose: (value: Value) => void;
}

export function Segments<Value extends string>({ title, labels, value, onChoose }: Props<Value>): ReactElement {
  const theme = useTheme();
  return (
    <Row>
      <Words kind="label">{title}</Words>
      <View
        role="radiogroup"
        aria-label={title}
        style={[styles.track, { backgroundColor: theme.paper, borderColor: theme.hairline }]}
      >
        {(Object.keys(labels) as Value[]).map((option) => {
          const isChosen = option === value;
          const [resting, down] = isChosen ? [theme.accent, theme.pressedAccent] : ['transparent', theme.slot];
          return (
            <Pressable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChoose(option)}
              style={({ pressed }) => [styles.segment, { backgroundColor: pressed ? down : resting }]}
            >
              <Words kind="label" style={isChosen && { color: theme.onAccent }}>
                {labels[option]}
              </Words>
            </Pressable>
          );
        })}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderWidth: 1, borderRadius: TARGET, padding: 2 },
  segment: {
    flex: 1,
    minHeight: TARGET - 4,
    borderRadius: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
  },
});
