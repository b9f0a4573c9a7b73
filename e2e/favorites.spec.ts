import { expect, seedStores, test } from './fixtures';
import { STATION_FAVORITES } from './sampleStores';

test('a dragged favourite keeps its index after a restart', async ({ page }) => {
  await seedStores(page, { favorites: { favorites: STATION_FAVORITES.slice(0, 2) } });
  await page.goto('/favorites');
  const handles = page.getByRole('button', { name: /^Reorder/ });
  await handles.first().hover();
  const box = await handles.last().boundingBox();

  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(box.x + 20, box.y + 20, { steps: 5 });
    await page.mouse.move(box.x + 20, box.y + 60, { steps: 5 });
    expect((await handles.last().boundingBox()).y).toBeLessThan(box.y - 30);
  }).toPass();
  await page.mouse.up();
  await page.waitForFunction(
    () => JSON.parse(localStorage['daohang.favorites']).state.favorites[0].id === '2',
  );
  await page.reload();

  await expect(handles.first()).toHaveAccessibleName('Reorder Banqiao');
});
