import type { Page } from '@playwright/test';

import { captureScene } from './capture';

const STORE = { status: 'none', expiresAt: null, nextResult: 'purchased', isReachable: true };
const SUBSCRIBED = { ...STORE, status: 'active', expiresAt: '2028-03-08T08:00:00+08:00' };
const TAIPEI = {
  id: 'taipei',
  order: 0,
  type: 'station',
  refId: 'TRA:1000',
  operator: 'TRA',
  nameZh: '臺北',
  nameEn: 'Taipei',
  direction: 'counterclockwise',
};
const SHORTCUT_STORES = {
  favorites: { favorites: [TAIPEI] },
  shortcuts: { shortcuts: [{ name: '上班', path: 'plan?origin=TRA:1000&destination=TRA:1210' }] },
};

function clickButton(name: RegExp) {
  return (page: Page) => page.getByRole('button', { name }).last().click();
}

captureScene('more', { path: '/more' });
captureScene('more-appearance', { path: '/more', act: clickButton(/^(Appearance|外觀)/) });
captureScene('about', { path: '/about' });
captureScene('about-privacy', { path: '/about/privacy' });
captureScene('about-license', { path: '/about/licenses', act: clickButton(/^@notifee/) });
captureScene('rewarded-video', { path: '/more', act: clickButton(/^(Remove ads|今天不看)/) });
captureScene('premium', { path: '/premium' });
captureScene('premium-active', { path: '/premium', stores: { fakeStore: SUBSCRIBED } });
captureScene('premium-pending', {
  path: '/premium',
  stores: { fakeStore: { ...STORE, status: 'pending' } },
});
captureScene('premium-failed', {
  path: '/premium',
  stores: { fakeStore: { ...STORE, nextResult: 'failed' } },
  act: clickButton(/^(Subscribe|訂閱)$/),
});
captureScene('premium-expired-without-store', {
  path: '/premium',
  stores: {
    fakeStore: { ...STORE, isReachable: false },
    entitlement: { tier: 'premium', expiresAt: '2027-03-01T08:00:00+08:00', adFreeUntil: null },
  },
});
captureScene('personalization-locked', { path: '/settings/personalization' });
captureScene('personalization', {
  path: '/settings/personalization',
  stores: {
    fakeStore: SUBSCRIBED,
    personalization: { colorTheme: 'taro', hiddenSections: ['modes'] },
  },
});
captureScene('shortcuts-empty', { path: '/shortcuts' });
captureScene('shortcuts', { path: '/shortcuts', stores: SHORTCUT_STORES });
captureScene('shortcut-editor', {
  path: '/shortcuts',
  stores: SHORTCUT_STORES,
  act: clickButton(/^(Edit|編輯)/),
});
