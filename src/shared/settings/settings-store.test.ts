import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { startKeyboard } from '@/shared/keyboard/testing/keyboard';
import { VirtualHost } from '@/shared/tools/drive/virtual-host';
import { DEFAULT_RECORD } from './record';
import { SettingsStore } from './settings-store';

/** As the first release stores it. This must open, whole, in every later one. */
const VERSION_1 =
  '{"schemaVersion":1,"layoutMode":"standard","hand":"left","learningColors":true,"keySound":true,"revisions":{"layoutMode":5,"hand":7}}';

function storeWith(text) {
  const file = {
    text,
    fails: false,
    read: async () => file.text,
    async write(next) {
      if (file.fails) throw new Error('full');
      file.text = next;
    },
  };
  return { file, store: new SettingsStore(file, () => 0) };
}

test('a version 1 record opens whole', async () => {
  expect(await storeWith(VERSION_1).store.get()).toEqual(JSON.parse(VERSION_1));
});

test.each([null, '', VERSION_1.slice(0, 40), VERSION_1.replace('left', 'up')])(
  '%j gives the defaults and is rewritten',
  async (text) => {
    const { file, store } = storeWith(text);
    expect(await store.get()).toEqual(DEFAULT_RECORD);
    expect(JSON.parse(file.text)).toEqual(DEFAULT_RECORD);
  },
);

test("the person's last choice is in force on the keyboard, whatever is lost, late or fails", async () => {
  const action = fc.constantFrom('left', 'right', 'reset', 'mirror', 'mirror', 'restart', 'hear', 'lose', 'fail');
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 30, size: 'max' }), async (actions) => {
      const { file, store } = storeWith(null);
      const announced = [];
      let own = null;
      class Host extends VirtualHost {
        send(event) {
          return super.send(event.stored ? { ...event, stored: { shared: file.text, own } } : event);
        }
        serve(request) {
          if (request.type === 'announce') announced.push(...request.names);
          if (request.type === 'writeOwn') own = request.text;
          super.serve(request);
        }
      }
      const appear = () => {
        const keyboard = startKeyboard(Host, null);
        keyboard.typist.open();
        return keyboard;
      };
      let keyboard = appear();
      let chosen = 'right';
      for (const action of actions) {
        if (action === 'restart') keyboard = appear();
        else if (action === 'lose') announced.shift();
        else if (action === 'fail') file.fails = !file.fails;
        else if (action === 'hear')
          for (const name of announced.splice(0).reverse()) await store.adopt(name).catch(() => {});
        else if (action === 'mirror') {
          chosen = keyboard.host.state.settings.hand === 'left' ? 'right' : 'left';
          keyboard.typist.press('mirror');
        } else {
          const saved = action === 'reset' ? store.reset() : store.set({ hand: action });
          chosen = await saved.then(
            ({ hand }) => hand,
            () => chosen,
          );
        }
      }
      expect(appear().host.state.settings.hand).toBe(chosen);
    }),
    { seed: 4, numRuns: 150 },
  );
});
