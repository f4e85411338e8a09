import type { Key } from '../layout/board';
import { characterOn } from './faces';
import { labelAt } from './labels';
import type { Palette } from './palette';
import type { Preview } from './scene-types';
import { rounded } from './shapes';
import type { View } from './view';

const SIZE = 50;
const DISTANCE = 58;

/** The thumb comes from its corner, so the preview is above the key and away from that side. iOS allows none above the panel. */
export function previewOf(key: Key, view: View, palette: Palette): Preview {
  const { board } = view;
  const half = SIZE / 2 + 2;
  const y = Math.max(half, key.center.y - DISTANCE);
  // What the top edge takes from the distance upwards is made up sideways.
  const sideways = Math.max(
    board.side === 'both' ? 0 : 18,
    Math.sqrt(DISTANCE ** 2 - Math.min(DISTANCE, key.center.y - y) ** 2),
  );
  const away = key.center.x + (board.side === 'right' ? -sideways : sideways);
  const hasRoom = away >= half && away <= board.width - half;
  const x = Math.max(half, Math.min(board.width - half, hasRoom || y > half ? away : 2 * key.center.x - away));
  return {
    frame: { x: rounded(x - SIZE / 2), y: rounded(y - SIZE / 2), width: SIZE, height: SIZE },
    cornerRadius: 14,
    fill: palette.ink,
    label: labelAt(characterOn(key, view), { x, y: y - 1 }, SIZE, 32, palette.panel),
  };
}
