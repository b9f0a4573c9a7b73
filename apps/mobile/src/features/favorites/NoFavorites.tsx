import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/screens';

export function NoFavorites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Star}
      title={t('favorites.empty.title')}
      body={t('favorites.empty.body')}
      action={{ label: t('common.search'), onPress: () => navigation.navigate('Search') }}
    />
  );
}
