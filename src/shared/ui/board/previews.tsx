import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { LabelView } from './label-view';
import { useScene } from './use-scene';

const RISE = 6;
const RISE_MS = 70;

/** The pressed characters, shown beside the thumb. With Reduce Motion, reanimated skips the rise. */
export function Previews(): ReactElement {
  const previews = useScene((scene) => scene.previews);
  const isShowing = previews.length > 0;
  const drop = useSharedValue(RISE);
  useEffect(() => drop.set(isShowing ? withTiming(0, { duration: RISE_MS }) : RISE), [drop, isShowing]);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, rising]}>
      {previews.map(({ frame, cornerRadius, fill, label }, i) => (
        <View
          key={i}
          testID="preview"
          style={{
            position: 'absolute',
            left: frame.x,
            top: frame.y,
            width: frame.width,
            height: frame.height,
            borderRadius: cornerRadius,
            backgroundColor: fill,
          }}
        >
          <LabelView label={label} within={frame} />
        </View>
      ))}
    </Animated.View>
  );
}
