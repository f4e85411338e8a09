import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { MODEL, startKeyboard } from '@/shared/keyboard/testing/keyboard';

function expectTypingGoesOn(model, cause) {
  const { host, typist } = startKeyboard(undefined, model);
  typist.open({ field: { autocapitalization: 'none' }, checker: { completions: ['xanthophyll'] } });
  typist.type('the quick xanthoph');
  host.wait(10_000);
  expect(host.field.before).toBe('the quick xanthoph');
  expect(host.state.suggestions).toContain('xanthophyll');
  expect(host.requests.filter(({ type }) => type === 'problem')).toEqual([
    { type: 'problem', message: expect.stringMatching(cause) },
  ]);
}

test.each([
  ['missing', () => null, /missing/],
  ['cut off', () => MODEL.slice(0, 1_000_000), /cut off/],
  ['of another version', () => MODEL.slice().fill(9, 4, 5), /version 9/],
])('a model that is %s is reported once, and typing goes on', (_, model, cause) => expectTypingGoesOn(model(), cause));

test('so is a model with damage anywhere', () => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(MODEL.length - 1)), fc.constantFrom(1, 5000, 500_000), (start, length) => {
      const model = MODEL.slice();
      for (let i = start; i < Math.min(model.length, start + length); i++) model[i] ^= 1 + ((i * 7919) % 255);
      expectTypingGoesOn(model, /word model/);
    }),
    { seed: 3, numRuns: 40 },
  );
});
