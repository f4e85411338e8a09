import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startKeyboard } from './testing/keyboard';

const { host, typist } = startKeyboard();

/** `a|b` is a cursor and `a[b]c` a selection. */
function fieldOf(text) {
  const parts = text.split(/[|[\]]/);
  return { before: parts[0], selected: parts.length > 2 ? parts[1] : '', after: parts.at(-1) };
}

function perform(step) {
  const argument = step.slice(step.indexOf(':') + 1);
  const [name, second, third] = argument.split(' ');
  const at = (key) => typist.reach(key).center;
  const verbs = {
    type: () => typist.type(argument),
    key: () => typist.press(name),
    hold: () => typist.press(name, Number(second)),
    wait: () => host.wait(Number(name)),
    edit: () => host.edit(fieldOf(argument)),
    pick() {
      expect(host.state.suggestions).toContain(argument);
      typist.press(typist.pickKey(host.state.suggestions.indexOf(argument)));
    },
    overlap() {
      const points = [at(name), at(second)];
      points.forEach((point, id) => host.touch('down', point, id));
      for (const id of [Number(third), 1 - Number(third)]) host.touch('up', points[id], id);
    },
    slide() {
      const [x, y] = at(name);
      host.touch('down', [x, y]);
      for (const phase of ['move', 'up']) host.touch(phase, [x + Number(second), y + Number(third)]);
    },
    cancel: () => ['down', 'cancel'].forEach((phase) => host.touch(phase, at(name))),
  };
  verbs[step.split(':')[0]]();
}

describe.each(['typing', 'suggestions', 'more'])('%s', (file) => {
  const lines = readFileSync(new URL(`testing/${file}.jsonl`, import.meta.url), 'utf8')
    .trim()
    .split('\n');
  test.each(lines.map((line) => JSON.parse(line)))('$name', (one) => {
    typist.open({ ...one.open, field: { ...fieldOf(one.text), ...one.field } });
    one.steps?.forEach(perform);
    const { before, selected, after, suggestions, settings, ...state } = host.state;
    const shown = before + (selected ? `[${selected}]` : '|') + after;
    if (one.gives !== undefined) expect(shown).toBe(one.gives);
    if (one.matches) expect(shown).toMatch(new RegExp(one.matches));
    if (one.neverOffers) expect(suggestions.filter((word) => word?.match(one.neverOffers))).toEqual([]);
    expect(suggestions).toEqual(expect.arrayContaining(one.offers ?? []));
    expect({ ...state, ...settings }).toMatchObject(one.state ?? {});
  });
});
