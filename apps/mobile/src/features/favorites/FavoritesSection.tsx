import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/screens';
import { ServicesContext, useServices } from '../../services/services';
import { useFontScale } from '../../theme/theme';
import { createBatchingFetch } from './batchingFetch';
import { describeFavorite } from './favoriteKinds';
import { NoFavorites } from './NoFavorites';
import { useFavorites } from './store';

const MIN_TILE_WIDTH = 160;

/** Home's grid of live cards. */
export function FavoritesSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const favorites = useFavorites((state) => state.favorites);
  const services = useServices();
  const batchingServices = useMemo(
    () => ({ ...services, fetch: createBatchingFetch(services) }),
    [services],
  );
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const manage = {
    label: t('favorites.manage'),
    onPress: () => navigation.navigate('FavoritesTab'),
  };
  return (
    <>
      <SectionHeader
        title={t('favorites.title')}
        action={favorites.length > 0 ? manage : undefined}
      />
      {favorites.length === 0 ? (
        <NoFavorites />
      ) : (
        <ServicesContext value={batchingServices}>
          <View style={styles.grid}>
            {favorites.map((favorite) => (
              <View key={favorite.id} style={[styles.cell, { flexBasis }]}>
                {describeFavorite(t, navigation, favorite).tile}
              </View>
            ))}
          </View>
        </ServicesContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  cell: { flexGrow: 1, flexShrink: 1 },
});
