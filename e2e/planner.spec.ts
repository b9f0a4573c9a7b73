import { expect, getVisibleText, test } from './fixtures';

test('a rider plans a rail trip and opens its train', async ({ page }) => {
  await page.goto('/plan');
  for (const [field, name] of [
    ['From', 'Hualien'],
    ['To', 'Taitung'],
  ]) {
    await page.getByRole('button', { name: field, exact: true }).click();
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name: `${name}, TRA` }).click();
  }

  await page.getByRole('button', { name: /Fastest/ }).click();
  await page.getByRole('button', { name: /\d+ stops?/ }).click();

  await expect(getVisibleText(page, /^Leaves Hualien (in|at)$/)).toBeVisible();
});
