import { expect, test } from 'vitest';
import { startKeyboard } from '../testing/keyboard';

const { host, typist } = startKeyboard();
const UPRIGHT = [
  [320, 693],
  [375, 667],
  [393, 852],
  [440, 956],
  [744, 1133],
];
const CONTROLS =
  'space backspace shift return numbers symbols mirror layoutSwitch emoji globe . , ? slot0 slot1 slot2 shortcut0 shortcut1 shortcut2';

test.each(
  UPRIGHT.flatMap(([w, h]) => [
    [w, h],
    [h, w],
  ]),
)('%i × %i has every key once, on the panel, with the letters in five rows', (...screen) => {
  typist.open({ screen, needsGlobe: true });
  const { panel, keys } = host.keys;
  const names = keys.map(({ name }) => name);
  expect(names).toEqual(expect.arrayContaining([...'abcdefghijklmnopqrstuvwxyz', ...CONTROLS.split(' ')]));
  expect(new Set(names).size).toBe(names.length);
  expect(new Set(keys.filter(({ name }) => /^[a-z]$/.test(name)).map(({ row }) => row))).toEqual(
    new Set([0, 1, 2, 3, 4]),
  );
  const isOff = (point) => point.some((at, axis) => at < -0.01 || at > panel[axis] + 0.01);
  expect(keys.filter(({ outline }) => outline.some(isOff))).toEqual([]);
});
