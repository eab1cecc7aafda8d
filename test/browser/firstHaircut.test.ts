import { chromium, type Page } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import which from 'which';
import { runWithMetro } from '../../scripts/runWithMetro';
import { createSelfiePhoto } from '../fixtures/photos';

/** Differs from the port of `npm run dev`. */
const PREVIEW_PORT = 8092;
/** Covers the first bundle, which Metro builds without a cache. */
const TEST_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 70_000;

async function openPage() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
  });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
  });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  return page;
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function finishOnboarding(page: Page) {
  for (const slideNumber of [1, 2, 3]) {
    await page.getByLabel(`Slide ${slideNumber} of 3`).waitFor();
    await clickButton(page, 'Continue');
  }
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Accept and start');
}

async function scanSelfie(page: Page) {
  const buffer = await createSelfiePhoto();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles({ name: 'selfie.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('heading', { name: 'Your best colors' }).waitFor();
}

test(
  'a new user scans a selfie, subscribes, gets a haircut and compares it',
  { timeout: TEST_TIMEOUT_MS },
  () =>
    runWithMetro('dev/browser', PREVIEW_PORT, async url => {
      const page = await openPage();
      await page.goto(url, { timeout: TEST_TIMEOUT_MS });

      await finishOnboarding(page);
      await scanSelfie(page);
      expect(await page.getByRole('button', { name: /, best color$/ }).count()).toBe(5);

      await page.getByRole('tab', { name: 'Hair', exact: true }).click();
      await page.getByRole('button', { name: /Bob/ }).first().click();
      await clickButton(page, 'Generate');
      await clickButton(page, /^Subscribe for/);
      expect(await page.getByRole('button', { name: 'Try another' }).innerText()).toContain(
        '9 left',
      );

      const result = page.getByRole('img', { name: /^Your result/ });
      const { x, y, width, height } = await result.boundingBox();
      const clip = { x, y, width, height: height / 2 };
      await result.hover();
      await page.mouse.down();
      await page.getByRole('img', { name: 'Your original photo' }).waitFor();
      const sourcePixels = await page.screenshot({ clip });
      await page.mouse.up();
      await expect
        .poll(async () => sourcePixels.equals(await page.screenshot({ clip })), {
          timeout: STEP_TIMEOUT_MS,
        })
        .toBe(false);

      expect(await page.pageErrors()).toEqual([]);
    }),
);
