import { test as baseTest, expect } from '@playwright/test';

/** Fails a flow during which the page logs a warning or an error. */
export const test = baseTest.extend({
  async page({ page }, providePage) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    // A development server would otherwise reload the page when a file is saved.
    await page.routeWebSocket(/./, () => undefined);

    await providePage(page);

    expect(problems).toEqual([]);
  },
});
