import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const PHONES_BY_WIDTH = {
  320: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  390: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 20 } },
  430: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'light-320,dark-320,dark-390,light-390').split(
  ',',
);
const LAYOUT_SETTLE_MS = 350;
const devToolsSessionsByPage = new WeakMap();

async function emulatePhone(page, { colorScheme, viewport, insets }) {
  if (!devToolsSessionsByPage.has(page)) {
    devToolsSessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await devToolsSessionsByPage.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
      ),
    );
}

/** Saves build/screenshots/<variant>/<name>.png per variant, and checks accessibility with axe. */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    const [colorScheme, width] = variant.split('-');
    await emulatePhone(page, { colorScheme, ...PHONES_BY_WIDTH[width] });
    await page.screenshot({ path: `build/screenshots/${variant}/${name}.png` });
    if (width === '390') {
      expect.soft(await listSeriousViolations(page), `${name} in ${variant}`).toEqual([]);
    }
  }
}
