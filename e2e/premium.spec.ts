import type { Page } from '@playwright/test';

import { expect, getVisibleText, test } from './fixtures';

function getAd(page: Page) {
  return page.getByRole('button', { name: /^Ad, / });
}

test('check 10: the rewarded video removes ads until 23:59 local time', async ({
  page,
  setServer,
}) => {
  await page.goto('/');
  await expect(getAd(page)).toBeVisible();

  await page.getByRole('button', { name: 'Watch a video to remove ads today' }).click();
  await expect(getVisibleText(page, 'No ads until 23:59 today')).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);

  // The browser is in Los Angeles, where it is still 7 March.
  await setServer({ time: '2027-03-07T23:59:00-08:00' });
  await page.goto('/more');
  await expect(getVisibleText(page, 'Until 23:59')).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);

  await setServer({ time: '2027-03-08T00:00:00-08:00' });
  await page.goto('/');
  await expect(getAd(page)).toBeVisible();
});

test('a subscription removes ads until it expires', async ({ page, setServer }) => {
  await page.goto('/premium');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await expect(getVisibleText(page, /^Premium is active/)).toBeVisible();

  await page.goto('/more');
  await expect(getVisibleText(page, /^Subscribed/)).toBeVisible();
  await expect(getAd(page)).toHaveCount(0);

  await setServer({ time: '2027-04-08T08:00:00+08:00' });
  await page.reload();
  await expect(getAd(page)).toBeVisible();
});
