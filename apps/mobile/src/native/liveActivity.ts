import { areActivitiesEnabled, createLiveActivity, type LiveActivity } from 'expo-widgets';

import type { CountdownContent, LiveCountdown } from '../services/tracking';
import { createCallQueue } from './callQueue';
import { CountdownActivity } from './CountdownActivity';
import { createDeepLink } from './deepLink';

/** Holds no state: after a relaunch it adopts the activity that the system still shows. */
export function createIosCountdown(): LiveCountdown {
  const enqueue = createCallQueue('liveActivity');
  const factory = createLiveActivity<CountdownContent>('Countdown', CountdownActivity);
  const endActivities = (activities: LiveActivity<CountdownContent>[]): Promise<unknown> =>
    Promise.all(activities.map((activity) => activity.end('immediate')));
  return {
    show: (content) =>
      enqueue(async () => {
        const staleDate = new Date(content.staleAtMs);
        const activities = factory.getInstances();
        // An activity's URL is fixed when it starts.
        const current = activities.find((activity) => activity.getProps().path === content.path);
        await endActivities(activities.filter((activity) => activity !== current));
        if (current) await current.update(content, { staleDate });
        else if (areActivitiesEnabled()) {
          factory.start(content, { url: createDeepLink(content.path), staleDate });
        }
      }),
    end: () => enqueue(() => endActivities(factory.getInstances())),
  };
}
