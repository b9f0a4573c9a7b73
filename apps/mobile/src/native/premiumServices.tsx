import Constants from 'expo-constants';

import { createVideoAds } from '../features/premium/createVideoAds';
import type { PremiumServices } from '../services/premium';
import { createNativeBilling } from './billing';
import { NativeVideoPlayer } from './NativeVideoPlayer';

interface PremiumSettings {
  monthlyProductId?: string;
  yearlyProductId?: string;
  rewardedVideoUrl?: string;
}

export function createNativePremiumServices(): PremiumServices {
  const {
    monthlyProductId = 'tw.daohang.app.premium.monthly',
    yearlyProductId = 'tw.daohang.app.premium.yearly',
    rewardedVideoUrl,
  }: PremiumSettings = Constants.expoConfig?.extra ?? {};
  return {
    billing: createNativeBilling({
      productIds: { monthly: monthlyProductId, yearly: yearlyProductId },
      androidPackage: Constants.expoConfig?.android?.package,
    }),
    ads: createVideoAds(
      rewardedVideoUrl ? (props) => <NativeVideoPlayer url={rewardedVideoUrl} {...props} /> : null,
    ),
  };
}
