import { join } from 'node:path';
import type { Page } from '@playwright/test';

import { LANGUAGES } from '@domain/language';

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 20 } };
const SMALL_PHONE = { width: 360, height: 640, insets: { top: 24, bottom: 0 } };

const DEFAULT_VARIANT = { language: 'en', colorScheme: 'light', phone: LARGE_PHONE };
const QUICK_VARIANTS = [
  DEFAULT_VARIANT,
  { language: 'gu', colorScheme: 'dark', phone: SMALL_PHONE },
];
const ALL_VARIANTS = [LARGE_PHONE, SMALL_PHONE].flatMap((phone) =>
  LANGUAGES.flatMap((language) =>
    ['light', 'dark'].map((colorScheme) => ({ language, colorScheme, phone })),
  ),
);

/** Longer than the sheet and map animations that follow a resize. */
const RESIZE_DURATION_MS = 600;
const RENDER_DURATION_MS = 150;

/**
 * Saves the current screen as `VARIANT/name.png` in each language, colour scheme and phone size,
 * then restores English. `setLanguage` is for a page outside the app.
 */
export async function captureState(page: Page, name: string, setLanguage = setAppLanguage) {
  let previousPhone = null;
  for (const variant of process.env.CAPTURE_QUICK === 'true' ? QUICK_VARIANTS : ALL_VARIANTS) {
    const { language, colorScheme, phone } = variant;
    await applyVariant(page, variant, setLanguage);
    await page.waitForTimeout(phone === previousPhone ? RENDER_DURATION_MS : RESIZE_DURATION_MS);
    previousPhone = phone;
    const directory = `${language}-${colorScheme}-${phone.width}x${phone.height}`;
    await page.screenshot({ path: join(process.env.CAPTURE_DIRECTORY, directory, `${name}.png`) });
  }
  await applyVariant(page, DEFAULT_VARIANT, setLanguage);
}

const devToolsSessions = new WeakMap();

async function applyVariant(page: Page, { language, colorScheme, phone }, setLanguage) {
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page));
  }
  const { width, height, insets } = phone;
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await setLanguage(page, language);
}

function setAppLanguage(page: Page, language: string) {
  return page.evaluate(
    (value) => void window.preview.runtime.stores.settings.getState().setLanguage(value),
    language,
  );
}
