import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test('the driver answers each line, and goes on after a bad one', () => {
  const input = [
    '{"wait":1}',
    '{"open":{"field":{"before":"tomor"}}}',
    'nonsense',
    '{"down":[1]}',
    '{"activate":"shortcut0"}',
  ];
  const output = execFileSync('npm', ['run', '-s', 'drive'], { input: input.join('\r\n'), encoding: 'utf8' });
  const error = { error: expect.any(String) };
  expect(
    output
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([error, { before: 'tomor' }, error, error, { before: 'tomorrow ' }]);
});
