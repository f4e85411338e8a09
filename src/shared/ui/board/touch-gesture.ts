import { Gesture, type GestureTouchEvent, type ManualGesture } from 'react-native-gesture-handler';
import type { HostEvent, TouchPhase } from '@/shared/keyboard/protocol';

/** One gesture for the whole board, since it alone delivers every finger of overlapping touches, in order. */
export function touchGesture(send: (event: HostEvent) => void): ManualGesture {
  const forward =
    (phase: TouchPhase) =>
    ({ changedTouches }: GestureTouchEvent): void =>
      changedTouches.forEach(({ id, x, y }) => send({ type: 'touch', phase, id, x, y }));
  return Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown(forward('down'))
    .onTouchesMove(forward('move'))
    .onTouchesUp(forward('up'))
    .onTouchesCancelled(forward('cancel'));
}
