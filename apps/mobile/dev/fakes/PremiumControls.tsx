import type { ReactElement } from 'react';

import { DevChoice } from './DevChoice';
import { useFakeStore } from './premiumServices';

export function PremiumControls(): ReactElement {
  const store = useFakeStore();
  return (
    <>
      <DevChoice
        title="Subscription"
        values={['unsubscribed', 'subscribed']}
        selected={store.status === 'active' ? 'subscribed' : 'unsubscribed'}
        onSelect={(value) =>
          useFakeStore.setState({
            status: value === 'subscribed' ? 'active' : 'none',
            expiresAt: null,
          })
        }
      />
      <DevChoice
        title="Next purchase"
        values={['purchased', 'pending', 'cancelled', 'failed']}
        selected={store.nextResult}
        onSelect={(nextResult) => useFakeStore.setState({ nextResult })}
      />
      <DevChoice
        title="App store"
        values={['reachable', 'unreachable']}
        selected={store.isReachable ? 'reachable' : 'unreachable'}
        onSelect={(value) => useFakeStore.setState({ isReachable: value === 'reachable' })}
      />
    </>
  );
}
