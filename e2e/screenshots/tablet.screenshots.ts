/** A list with its detail open. The other variants show the same stack in one column. */
import { captureScene } from './capture';

captureScene('board-with-train', {
  path: '/stations/TRA:1000',
  act: (page) =>
    page
      .getByText(/^08:[1-5]\d$/)
      .last()
      .click(),
});
captureScene('search-with-board', {
  path: '/search',
  async act(page) {
    await page.getByRole('searchbox').fill('taipei');
    await page
      .getByRole('button', { name: /^(Taipei, TRA|臺北，台鐵)/ })
      .first()
      .click();
  },
});
captureScene('plan-with-detail', {
  path: '/plan?origin=TRA:1000&destination=TRA:3300',
  act: (page) =>
    page
      .getByRole('button', { name: /\d\d:\d\d.*\d\d:\d\d/ })
      .first()
      .click(),
});
