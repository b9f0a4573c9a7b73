import { useTranslation } from 'react-i18next';

import { showMessage } from '../../components/MessageBar';
import { useServices } from '../../services/services';
import { removeWithUndo } from './removeWithUndo';
import { addFavorite, isSameTarget, useFavorites, type FavoriteTarget } from './store';

interface FavoriteToggle {
  isSaved: boolean;
  /** What `toggle` does. */
  label: string;
  toggle: () => void;
}

export function useFavoriteToggle(target: FavoriteTarget): FavoriteToggle {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saved = useFavorites(({ favorites }) =>
    favorites.find((favorite) => isSameTarget(favorite, target)),
  );
  if (saved) {
    return { isSaved: true, label: t('favorites.remove'), toggle: () => removeWithUndo(t, saved) };
  }
  const save = (): void => {
    addFavorite(target);
    haptics.play('success');
    showMessage({ text: t('favorites.added') });
  };
  return { isSaved: false, label: t('favorites.add'), toggle: save };
}
