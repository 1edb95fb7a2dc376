import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { Phone } from './Phone';

const ANIMATION_DURATION_MS = 400;
const LARGE_TEXT_SCALE = 1.3;

async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // Keyboard scrolling is a concern of browsers, not of a phone's scroll views.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
}

/** A browser has no system text size, so this scales the text that is on the screen now. */
async function enlargeText(page: Page) {
  return page.evaluateHandle(scale => {
    const elements = [
      ...document.querySelectorAll('div[dir]:not([aria-hidden]), h1, input, textarea'),
    ];
    const keyframes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: `calc(${lineHeight} * ${scale})`,
      };
    });
    return elements.map((element, index) =>
      element.animate([keyframes[index]], { fill: 'forwards' }),
    );
  }, LARGE_TEXT_SCALE);
}

async function saveScreenshot(page: Page, path: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `screenshots/${path}.png` });
}

/** Saves the screen in both themes and at 320 pt with large text, and checks its accessibility. */
export async function captureScreen({ page }: Phone, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${colorScheme}/${name}`);
    await checkAccessibility(page, `${colorScheme}/${name}`);
  }
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  // `enlargeText` scales only mounted text, so the narrow layout must render first.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const animations = await enlargeText(page);
  await saveScreenshot(page, `narrow/${name}`);
  await animations.evaluate(list => list.forEach(animation => animation.cancel()));
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
