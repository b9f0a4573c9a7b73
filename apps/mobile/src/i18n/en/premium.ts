import type { premium as source } from '../zh-Hant/premium';

export const premium: typeof source = {
  title: 'Daohang Premium',
  summary: 'No ads, 8-hour Live Mode, your own themes',
  activeSummary: 'Subscribed. Thank you for your support.',
  staysFree: 'Search and planning are always free',
  benefits: {
    noAds: {
      title: 'No ads',
      body: 'Only your times, on every screen.',
    },
    liveMode: {
      title: '8-hour Live Mode',
      body: 'The lock-screen countdown runs for 8 hours instead of 1.',
    },
    themes: {
      title: 'Colour themes',
      body: 'Five colours, each in light and dark.',
    },
    home: {
      title: 'Your own Home',
      body: 'Reorder its sections and hide the ones you don’t use.',
    },
  },
  plans: {
    yearly: {
      name: 'Yearly',
      price: '{{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      price: '{{price}} a month',
    },
  },
  subscribe: 'Subscribe',
  waiting: 'Waiting for the store…',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  terms:
    'Your store account is charged. The subscription renews automatically unless you cancel it in the store at least 24 hours before it ends.',
  termsOfUse: 'Terms of use',
  active: 'Premium is active',
  activeUntil: 'Premium is active, paid through {{date}}',
  expired: 'Premium has expired. Your theme and Home layout are saved and return when you renew.',
  offline: 'You’re offline. Connect to see the plans.',
  noPrices: 'Couldn’t get prices from the store',
  outcomes: {
    purchased: 'You’re subscribed. Welcome to Premium.',
    restored: 'Your subscription is restored.',
    pending: 'Payment is pending. Premium starts as soon as it is approved.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    nothingToRestore: 'This store account has no active subscription.',
    failed: 'The purchase didn’t go through. Check your payment method and try again.',
    storeUnavailable: 'Couldn’t reach the store. Try again later.',
  },
  ads: {
    label: 'Ad',
    title: 'For the long way round',
    body: 'Premium keeps the countdown on your lock screen for 8 hours.',
  },
  rewarded: {
    title: 'Remove ads today',
    watch: 'Watch a video',
    active: 'Until 23:59',
    offer: 'Watch a video to remove ads today',
    remaining: '{{seconds}} s left',
    close: 'Close the video',
    hint: 'Watch to the end to remove ads until 23:59 today.',
    completed: 'No ads until 23:59 today',
    failed: 'The video didn’t finish, so ads stay on',
    offline: 'Connect to the internet to watch the video',
  },
  personalization: {
    title: 'Personalise',
    locked: 'Subscribe to change the colours and arrange Home',
    homeSections: 'Home sections',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    themes: {
      ocean: 'Ocean',
      lake: 'Lake',
      taro: 'Taro',
      blossom: 'Blossom',
      slate: 'Slate',
    },
    sections: {
      modes: 'Transport modes',
      alerts: 'Service alerts',
      favorites: 'Favourites',
      nearby: 'Nearby',
    },
  },
};
