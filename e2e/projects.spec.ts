import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { dragTouch, getCenterPoint } from './support/touch';

const LONG_PRESS_MS = 800;

test('a long press duplicates a project, and its toast leaves the buttons free', async ({
  page,
}) => {
  await page.goto('/');
  const newProjectButton = page.getByRole('button', { name: 'New project' });
  await newProjectButton.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  const rowPoint = await getCenterPoint(page.getByRole('button', { name: /Idea 1.*BPM/ }));

  await dragTouch(page, rowPoint, rowPoint, LONG_PRESS_MS);
  await page.getByRole('menuitem', { name: 'Duplicate' }).click();

  const toast = page.getByRole('alert').filter({ hasText: 'Idea 1 copy' });
  // This waits until the toast has stopped moving.
  await toast.scrollIntoViewIfNeeded();
  const toastBox = await toast.boundingBox();
  const buttonBox = await newProjectButton.boundingBox();
  if (!toastBox || !buttonBox) throw new Error('the toast and the button must have bounding boxes');
  expect(toastBox.y + toastBox.height).toBeLessThan(buttonBox.y);
});
