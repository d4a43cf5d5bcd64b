import { test } from './fixtures';
import { testEachState } from './states';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

for (const { viewport, insets } of PHONES) {
  for (const colorScheme of ['light', 'dark']) {
    const outputDirectory = `screenshots/${viewport.width}-${colorScheme}`;

    test.describe(outputDirectory, () => {
      test.use({ viewport, colorScheme });

      test.beforeEach(async ({ page }) => {
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      });

      testEachState((page, name) => page.screenshot({ path: `${outputDirectory}/${name}.png` }));
    });
  }
}
