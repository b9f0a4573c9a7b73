import { expect, seedStores, test } from './fixtures';
import { STATION_FAVORITES } from './sampleStores';

test('a dragged favourite keeps its index after a restart', async ({ page }) => {
  await seedStores(page, { favorites: { favorites: STATION_FAVORITES.slice(0, 2) } });
  await page.goto('/favorites');
  const handles = page.getByRole('button', { name: /^Reorder/ });

  // A drag starts only after the list has measured itself and the row has lifted.
  await expect(async () => {
    await page.mouse.up();
    await handles.first().hover();
    await page.mouse.down();
    await expect
      .poll(async () => (await handles.first().boundingBox()).width, { timeout: 2000 })
      .toBeGreaterThan(44);
  }).toPass();
  const target = await handles.last().boundingBox();
  await page.mouse.move(target.x + 20, target.y + 55, { steps: 15 });
  await expect.poll(async () => (await handles.last().boundingBox()).y).toBeLessThan(target.y - 30);
  await page.mouse.up();
  await page.waitForFunction(
    () => JSON.parse(localStorage['daohang.favorites']).state.favorites[0].id === '2',
  );
  await page.reload();

  await expect(handles.first()).toHaveAccessibleName('Reorder Banqiao');
});
