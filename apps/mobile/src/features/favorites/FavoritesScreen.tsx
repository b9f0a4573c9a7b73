import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContentPadding } from '../../components/ScrollContent';
import { useAppNavigation } from '../../navigation/screens';
import { useServices } from '../../services/services';
import { SPACING } from '../../theme/tokens';
import { FavoriteRow } from './FavoriteRow';
import { NoFavorites } from './NoFavorites';
import { insertFavorite, useFavorites } from './store';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const favorites = useFavorites((state) => state.favorites);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Screen
      header={
        <ScreenHeader isRoot title={t('favorites.title')}>
          <IconButton
            icon={Plus}
            label={t('favorites.add')}
            onPress={() => navigation.navigate('Search')}
          />
        </ScreenHeader>
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[useContentPadding(), { gap: SPACING.md }]}
      >
        {favorites.length === 0 ? (
          <NoFavorites />
        ) : (
          <Sortable.Grid
            data={favorites}
            renderItem={({ item }) => <FavoriteRow favorite={item} />}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1.02}
            overDrag="vertical"
            rowGap={SPACING.sm}
            scrollableRef={scrollRef}
            onOrderChange={() => haptics.play('selection')}
            onDragEnd={({ fromIndex, toIndex }) => {
              const favorite = favorites[fromIndex];
              if (favorite) insertFavorite({ ...favorite, order: toIndex });
            }}
          />
        )}
        {favorites.length > 1 && <Footnote text={t('favorites.reorderHint')} />}
      </Animated.ScrollView>
    </Screen>
  );
}
