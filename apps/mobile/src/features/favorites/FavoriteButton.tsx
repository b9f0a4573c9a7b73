import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { showMessage } from '../../components/MessageBar';
import { useServices } from '../../services/services';
import { removeWithUndo } from './removeWithUndo';
import { addFavorite, isSameTarget, useFavorites, type FavoriteTarget } from './store';

export function FavoriteButton({ target }: { target: FavoriteTarget }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const saved = useFavorites(({ favorites }) =>
    favorites.find((favorite) => isSameTarget(favorite, target)),
  );
  if (saved) {
    return (
      <IconButton
        icon={Star}
        isFilled
        color="tertiary"
        label={t('favorites.remove')}
        onPress={() => removeWithUndo(t, saved)}
      />
    );
  }
  const save = (): void => {
    addFavorite(target);
    haptics.play('success');
    showMessage({ text: t('favorites.added') });
  };
  return <IconButton icon={Star} label={t('favorites.add')} onPress={save} />;
}
