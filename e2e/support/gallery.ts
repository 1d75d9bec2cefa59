import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { createInstance, type TFunction } from 'i18next';

import * as en from '../../apps/mobile/src/i18n/locales/en';
import * as es from '../../apps/mobile/src/i18n/locales/es';
import * as zh from '../../apps/mobile/src/i18n/locales/zh';
import { SCREENSHOT_DIRECTORY } from './environment';
import { expect, test as base } from './test';

const ANIMATION_DURATION_MS = 500;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_SAFE_AREA_INSETS = { top: 20, bottom: 0 };

/** A gallery test runs once per language and theme, so it finds controls by `t(key)`. */
export const test = base.extend<{ t: TFunction; capture: (name: string) => Promise<void> }>({
  t: async ({ locale }, provide) => {
    const translation = { en, es, zh }[locale];
    await provide(
      await createInstance().init({
        lng: locale,
        resources: { [locale]: { translation } },
        interpolation: { escapeValue: false },
      })
    );
  },
  /** Saves a screenshot, and fails on a serious accessibility violation. */
  capture: async ({ page, viewport }, provide, { project }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport.width > 320 ? SAFE_AREA_INSETS : SMALL_PHONE_SAFE_AREA_INSETS,
    });
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const variant = project.name.replace('gallery-', '');
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`);
      expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect, openApp } from './test';
