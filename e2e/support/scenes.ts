import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Browser, type Page } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';

import type { DeviceState } from '../../dev/device/deviceState';
import { REPOSITORY_ROOT } from '../../scripts/stacks';
import { findAxeViolations, findSmallTargets } from './accessibility';
import { test, type OpenPhone } from './fixtures';
import type { PhoneOptions } from './phone';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'screenshots');
const SETTLING_TIME_MS = 600;

/** Each variant is one launch of the app, captured once per colour scheme. */
const VARIANTS = [
  { name: 'en', size: 'regular', languageCode: 'en', fontScale: 1, schemes: ['light', 'dark'] },
  { name: 'de-small', size: 'small', languageCode: 'de', fontScale: 1, schemes: ['light'] },
  { name: 'de-small-200', size: 'small', languageCode: 'de', fontScale: 2, schemes: ['dark'] },
] as const;

interface SceneContext {
  /** Launches the app in the variant's size, language and font scale. */
  openPhone: OpenPhone;
  /** Translates a key, such as `settings:title`, into the variant's language. */
  t: (key: string, options?: Record<string, unknown>) => string;
}

/** Brings the app into the scene's state, waits until that is visible, and returns the phone. */
type ArrangeScene = (context: SceneContext) => Promise<{ page: Page }>;

async function captureScreenshot(page: Page, filePath: string): Promise<Buffer> {
  await page.waitForFunction(() =>
    // An image outside the viewport loads only once it is no longer lazy.
    Array.from(document.images).every(
      (image) => Object.assign(image, { loading: 'eager' }).complete,
    ),
  );
  await page.waitForTimeout(SETTLING_TIME_MS);
  return page.screenshot({ path: filePath });
}

async function saveContactSheet(browser: Browser, screenshots: Buffer[], filePath: string) {
  const images = screenshots.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<body style="margin:0;display:inline-flex;align-items:start;gap:8px;background:grey">${images.join('')}`,
  );
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await page.locator('body').screenshot());
  await page.close();
}

/**
 * Writes `screenshots/<name>.png` with every variant side by side, and fails on an accessibility
 * violation. `VARIANT=en` captures only that variant.
 */
export function defineScene(name: string, arrangeScene: ArrangeScene): void {
  test(name, async ({ browser, openPhone }) => {
    test.slow();
    const screenshots: Buffer[] = [];
    const violations = new Set<string>();

    for (const { name: variantName, size, schemes, ...deviceState } of VARIANTS) {
      if (variantName !== (process.env.VARIANT ?? variantName)) continue;
      const openVariant = (options: PhoneOptions = {}) =>
        openPhone({
          ...options,
          size,
          colorScheme: schemes[0],
          device: { ...options.device, ...deviceState },
        });
      const { page } = await arrangeScene({
        openPhone: openVariant as OpenPhone,
        t: createI18n(deviceState.languageCode).t as SceneContext['t'],
      });

      for (const colorScheme of schemes) {
        await page.emulateMedia({ colorScheme });
        const filePath = path.join(
          OUTPUT_DIRECTORY,
          'single',
          `${name}-${variantName}-${colorScheme}.png`,
        );
        screenshots.push(await captureScreenshot(page, filePath));
        const findViolations = size === 'regular' ? findAxeViolations : findSmallTargets;
        for (const violation of await findViolations(page)) violations.add(violation);
      }
      await page.context().close();
    }

    await saveContactSheet(browser, screenshots, path.join(OUTPUT_DIRECTORY, `${name}.png`));
    expect([...violations], 'accessibility violations').toEqual([]);
  });
}

/**
 * Defines the loading, offline and error scenes of a screen that uses `QueryState`.
 * `pathPattern` matches the API paths that the screen loads.
 */
export function defineQueryStateScenes(
  name: string,
  pathPattern: string,
  getOptions: () => PhoneOptions | Promise<PhoneOptions>,
): void {
  function defineStateScene(state: string, device: Partial<DeviceState>, textKey: string) {
    defineScene(`${name}-${state}`, async ({ openPhone, t }) => {
      const options = await getOptions();
      const { page } = await openPhone({ ...options, device: { ...options.device, ...device } });
      const text = t(textKey);
      await expect(page.getByText(text).or(page.getByLabel(text)).first()).toBeVisible();
      return { page };
    });
  }

  const serverError = { type: 'refuse', status: 500, code: 'INTERNAL_ERROR', pathPattern } as const;
  defineStateScene(
    'loading',
    { faults: [{ type: 'delay', delayMs: 600_000, pathPattern }] },
    'loading',
  );
  defineStateScene('offline', { connectionType: 'offline' }, 'offline.title');
  defineStateScene('error', { faults: [serverError] }, 'loadFailed');
}
