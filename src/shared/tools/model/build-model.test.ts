import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startKeyboard } from '@/shared/keyboard/testing/keyboard';
import { buildModel } from './build-model';

test('the same text gives the same model, which has learnt its words but not its slips', () => {
  const sources = [{ name: 'notes', lines: Array(30).fill('We feed teh purple walrus on Friday.') }];
  const model = buildModel(sources, () => {});
  expect(
    Buffer.compare(
      buildModel(sources, () => {}),
      model,
    ),
  ).toBe(0);

  const { host, typist } = startKeyboard(undefined, model);
  const offered = (before) => (typist.open({ field: { before } }), host.state.suggestions);
  expect(offered('a purple ')[0]).toBe('walrus');
  expect(offered('on fri')).toContain('Friday');
  expect(offered('we feed te')).not.toContain('teh');
});

test('the builder names a file that it cannot read, and leaves the old model', () => {
  const folder = mkdtempSync(join(tmpdir(), 'model-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'broken.txt.gz'), 'not gzip');
  writeFileSync(join(folder, 'model.bin'), 'old');
  const run = spawnSync('npm', ['run', '-s', 'model', '--', folder, join(folder, 'model.bin')], { encoding: 'utf8' });
  expect([run.status, run.stderr]).toEqual([1, expect.stringContaining('broken.txt.gz')]);
  expect(readFileSync(join(folder, 'model.bin'), 'utf8')).toBe('old');
});
