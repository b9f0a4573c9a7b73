import type { TFunction } from 'i18next';

import { showMessage } from '../../components/MessageBar';
import { getName } from '../../i18n/names';
import { insertFavorite, removeFavorite, type Favorite } from './store';

export function removeWithUndo(t: TFunction, favorite: Favorite): void {
  removeFavorite(favorite.id);
  showMessage({
    text: t('favorites.removed', { name: getName(t, favorite) }),
    action: { label: t('common.undo'), onPress: () => insertFavorite(favorite) },
  });
}
