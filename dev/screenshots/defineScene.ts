import { LANGUAGES } from '@/constants/languages';
import { createTranslator } from '@/i18n/createTranslator';
import { test, type Preview } from '@/test/browser/previewFixture';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DataSetName } from '../data/dataSets';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const LAYOUT_DELAY_MS = 350;

// In an ARIA snapshot, a control without a quoted name has no accessible name.
const UNNAMED_CONTROL_PATTERN =
  /^\s*- (button|checkbox|radio|switch|tab|textbox|searchbox|slider|link)(:| \[|$)/m;

async function captureVariants(page: Page, fileName: string, language: string): Promise<void> {
  await page.addStyleTag({ content: '[data-testid="stand-in-log"] { display: none !important; }' });
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${language}-${colorScheme}-${viewport.width}/${fileName}.png`,
      });
    }
  }
}

/**
 * Captures the state that `openScene` reaches from the dashboard, in every language, colour scheme and width.
 * The scene fails if one of its controls has no accessible name.
 */
export function defineScene(
  name: string,
  dataSet: DataSetName,
  openScene?: (preview: Preview, t: TFunction) => Promise<unknown>,
): void {
  for (const language of LANGUAGES) {
    test(`${name} @${language}`, async ({ preview }) => {
      await preview.openDataSet(dataSet, language);
      await openScene?.(preview, createTranslator(language).t);
      await captureVariants(preview.page, name, language);
      expect(await preview.page.locator('body').ariaSnapshot()).not.toMatch(UNNAMED_CONTROL_PATTERN);
    });
  }
}
