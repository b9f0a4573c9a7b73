import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import type { FavoriteTarget } from './store';
import { useFavoriteToggle } from './useFavoriteToggle';

export function FavoriteButton({ target }: { target: FavoriteTarget }): ReactElement {
  const { isSaved, label, toggle } = useFavoriteToggle(target);
  return (
    <IconButton
      icon={Star}
      isFilled={isSaved}
      color={isSaved ? 'tertiary' : 'onSurface'}
      label={label}
      onPress={toggle}
    />
  );
}
