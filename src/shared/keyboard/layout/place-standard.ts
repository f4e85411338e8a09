import { type BoardName, isLetter, keyDef, QWERTY_ROWS } from './key-defs';
import type { Panel } from './panel';
import { placeBox, type Placement } from './placement';

/** A key's name and its share of the row. A null name is a margin. */
type Cell = [name: string | null, share: number];

const cells = (characters: string, share: number = 1): Cell[] => [...characters].map((name) => [name, share]);

const BAR: Cell[] = [
  ['slot2', 1],
  ['slot0', 1],
  ['slot1', 1],
];

const ROWS: Record<'letters' | 'numbers' | 'symbols', Cell[][]> = {
  letters: [
    cells(QWERTY_ROWS[0]),
    [[null, 0.5], ...cells(QWERTY_ROWS[1]), [null, 0.5]],
    [['shift', 1.5], ...cells(QWERTY_ROWS[2]), ['backspace', 1.5]],
    [
      ['numbers', 1.15],
      ['symbols', 1.15],
    ],
  ],
  numbers: [
    cells('1234567890'),
    cells('-/:;()$&@"'),
    [['symbols', 1.5], ...cells(".,?!'", 7 / 5), ['backspace', 1.5]],
    [['letters', 2.3]],
  ],
  symbols: [
    cells('[]{}#%^*+='),
    cells('_\\|~<>€£¥`'),
    [['numbers', 1.5], ...cells(".,?!'", 7 / 5), ['backspace', 1.5]],
    [['letters', 2.3]],
  ],
};

function heights({ shape, isTablet }: Panel): { bar: number; row: number } {
  if (shape === 'low') return { bar: 40, row: 42 };
  return { bar: 46, row: isTablet && shape === 'usual' ? 66 : 54 };
}

export function standardHeight(panel: Panel): number {
  const { bar, row } = heights(panel);
  return bar + ROWS.letters.length * row;
}

/** Standard does not mirror, so it is always measured from the bottom left. */
export function placeStandard(board: BoardName, panel: Panel): Placement[] {
  const [first, second, third, boardKeys] = ROWS[board === 'letters' || board === 'numbers' ? board : 'symbols'];
  const switchers: Cell[] = panel.needsGlobe
    ? [
        ['globe', 1],
        ['emoji', 1],
        ['space', 3],
      ]
    : [
        ['emoji', 1],
        ['space', 4],
      ];
  const bottom: Cell[] = [...boardKeys, ['layoutSwitch', 1], ...switchers, ['return', 1.7]];
  const { bar, row } = heights(panel);

  let low = standardHeight(panel);
  return [BAR, first, second, third, bottom].flatMap((line, i) => {
    const high = low;
    low -= line === BAR ? bar : row;
    const unit = panel.width / line.reduce((sum, [, share]) => sum + share, 0);
    let far = 0;
    return line.flatMap(([name, share]) => {
      const near = far;
      far += share * unit;
      if (name === null) return [];
      const def = keyDef(name);
      return placeBox(def, { near, far, low, high }, isLetter(def) ? i - 1 : undefined);
    });
  });
}
