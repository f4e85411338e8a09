import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { Label, Rect } from '@/shared/keyboard/scene/scene-types';

/** `within` is the parent's place on the panel. */
export function LabelView({ label, within }: { label: Label; within: Rect }): ReactElement {
  const { text, frame, size, bold, color } = label;
  const place = { left: frame.x - within.x, top: frame.y - within.y, width: frame.width, lineHeight: frame.height };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      ellipsizeMode="middle"
      style={[styles.label, place, { fontSize: size, fontWeight: bold ? '700' : '400', color }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', textAlign: 'center' },
});
