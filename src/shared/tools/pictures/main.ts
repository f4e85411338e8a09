import { AppPage, type PageOptions } from '../browser/app-page';
import { launchChromium } from '../browser/chromium';
import { serve } from '../browser/serve';
import { exportApp } from '../expo/expo-cli';

const DEVICES: Record<string, PageOptions> = {
  phone: { deviceScaleFactor: 2 },
  small: {
    viewport: { width: 320, height: 693 },
    colorScheme: 'dark',
    settings: { hand: 'left', learningColors: true },
  },
  large: { viewport: { width: 440, height: 956 }, settings: { hand: 'left' } },
  landscape: { viewport: { width: 812, height: 375 } },
  tablet: { viewport: { width: 744, height: 1133 }, colorScheme: 'dark' },
};

const { origin, stop } = await serve(exportApp('web'));
const browser = await launchChromium();
try {
  await Promise.all(
    Object.entries(DEVICES).map(async ([device, options]) => {
      const app = await AppPage.open(browser, `${origin}/practice`, options);
      const save = (name: string): Promise<Buffer> =>
        app.page.screenshot({ path: `build/pictures/${device}-${name}.png`, caret: 'initial' });
      await app.type('see you to');
      await save('letters');
      if (device === 'phone') await app.page.screenshot({ path: 'docs/pictures/practice.png', caret: 'initial' });
      for (const key of ['numbers', 'symbols', 'nextPage', 'layoutSwitch']) {
        await app.tap(key);
        await save(key);
      }
      for (const tab of ['Setup', 'Settings', 'About']) {
        await app.goTo(tab);
        await save(tab);
      }
    }),
  );
} finally {
  await browser.close();
  stop();
}
