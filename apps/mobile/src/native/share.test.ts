import { Share } from 'react-native';

import { shareText } from './share';

test('text is passed to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('08:10 Taipei');

  expect(share).toHaveBeenCalledWith({ message: '08:10 Taipei' });
});
