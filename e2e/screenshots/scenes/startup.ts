import { captureAtText, test } from '../support/capture';
import { tapButton } from '../support/steps';

test('loading', async ({ page }) => {
  // The request for SQLite gets no response.
  await page.route(/\.wasm/, () => undefined);
  await page.goto('/');
  await captureAtText(page, 'startup-loading', 'Opening your ideas');
});

test('database error', async ({ page }) => {
  await page.addInitScript(() => {
    // The app logs the cause of a failed start-up.
    console.error = () => undefined;
    Storage.prototype.getItem = () => {
      throw new Error('injected storage failure');
    };
  });
  await page.goto('/');
  await captureAtText(page, 'error-database', "Couldn't open your projects");
});

test('render error', async ({ page }) => {
  await page.goto('/');
  await page.getByText('No ideas yet').waitFor();
  await page.evaluate(() => {
    // React logs the error that its boundary catches.
    console.error = () => undefined;
    const { observe } = ResizeObserver.prototype;
    ResizeObserver.prototype.observe = () => {
      ResizeObserver.prototype.observe = observe;
      throw new Error('injected render failure');
    };
  });
  await tapButton(page, 'New project');
  await captureAtText(page, 'error-render', 'Something went wrong');
});
