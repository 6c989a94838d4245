import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/constants/languages';
import type { DataSetName } from '@/dev/data/dataSets';

type Role = Parameters<Page['getByRole']>[0];

// A Wednesday afternoon, seven days before the sample data's period ends.
const START_TIME = '2027-04-14T16:30:00+09:00';

/** Drives the exported preview by role and accessible name, and counts the taps. */
export class Preview {
  tapCount = 0;

  constructor(readonly page: Page) {}

  async openDataSet(dataSet: DataSetName, language: Language): Promise<void> {
    await this.page.clock.setSystemTime(START_TIME);
    await this.page.goto(`/?data=${dataSet}&locale=${language}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 100_000 });
  }

  /** A string must equal the whole accessible name. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  /** Ignores the screens that are mounted but not shown. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapControl(role: Role, name: string | RegExp): Promise<void> {
    this.tapCount += 1;
    await this.getControl(role, name).click();
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.tapControl('button', name);
  }

  async enterText(label: string | RegExp, text: string): Promise<void> {
    await this.getControl('textbox', label).or(this.getControl('searchbox', label)).fill(text);
  }

  navigateBack(): Promise<void> {
    this.tapCount += 1;
    return this.page
      .getByLabel(/(Go|,) back$/)
      .filter({ visible: true })
      .click();
  }

  /** Makes every later SQL statement that matches `pattern` fail. */
  async injectSqlFault(pattern: string): Promise<void> {
    await this.page.evaluate((value) => sessionStorage.setItem('sqlFault', value), pattern);
  }
}

/** Provides `preview`, and fails the test on any console error or uncaught exception. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(new Preview(page));
    expect(errors).toEqual([]);
  },
});
