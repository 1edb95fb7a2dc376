/** Drives the preview's stand-ins for the scanner and the photo picker. */
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import type { Phone } from './Phone';

export async function scanLabel(phone: Phone, text: string) {
  await phone.getField('Simulated label').fill(text);
  await phone.getField('Simulated label').press('Enter');
}

/** Renders the demo plant's gauge as a JPEG of 3072 × 2304 pixels. */
async function renderPhoto({ page }: Phone) {
  const viewport = { width: 3072, height: 2304 };
  const photoPage = await page.context().browser().newPage({ viewport, deviceScaleFactor: 1 });
  const svg = await readFile('dev/demo/data/files/gauge.svg', 'utf8');
  await photoPage.setContent(
    `<style>body { margin: 0 } svg { width: 100vw; height: 100vh }</style>${svg}`,
  );
  const buffer = await photoPage.screenshot({ type: 'jpeg' });
  await photoPage.close();
  return { name: 'gauge.jpg', mimeType: 'image/jpeg', buffer };
}

/** Adds a photo through the button `buttonName`, and waits for its thumbnail. */
export async function capturePhoto(phone: Phone, buttonName = 'Camera') {
  const photo = await renderPhoto(phone);
  const thumbnails = phone.getButton(/^Photo \d+ of/);
  const previousCount = await thumbnails.count();
  const chooserEvent = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  await (await chooserEvent).setFiles(photo);
  await expect(thumbnails).toHaveCount(previousCount + 1);
}

export function setCameraPermission({ page }: Phone, permission: string) {
  return page.evaluate(value => localStorage.setItem('cameraPermission', value), permission);
}
