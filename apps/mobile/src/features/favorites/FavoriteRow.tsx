import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { getName, getOtherName } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { describeFavorite } from './favoriteKinds';
import { removeWithUndo } from './removeWithUndo';
import { insertFavorite, type Favorite } from './store';

export function FavoriteRow({ favorite }: { favorite: Favorite }): ReactElement {
  const { t } = useTranslation();
  const { badge, subtitle, open } = describeFavorite(t, useAppNavigation(), favorite);
  const name = getName(t, favorite);
  return (
    <Card style={styles.card}>
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={t('favorites.reorder', { name })}
          accessibilityActions={[
            { name: 'moveUp', label: t('favorites.moveUp') },
            { name: 'moveDown', label: t('favorites.moveDown') },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            insertFavorite({
              ...favorite,
              order: favorite.order + (nativeEvent.actionName === 'moveUp' ? -1 : 1),
            })
          }
          style={styles.handle}
        >
          <Icon icon={GripVertical} color="onSurfaceVariant" />
        </View>
      </Sortable.Handle>
      <Touchable onPress={open} style={styles.content}>
        <Row wraps gap="md">
          {badge}
          <View style={styles.titles}>
            <AppText variant="title">{name}</AppText>
            <AppText variant="caption">{subtitle ?? getOtherName(t, favorite)}</AppText>
          </View>
        </Row>
      </Touchable>
      <IconButton
        icon={Trash2}
        color="onSurfaceVariant"
        label={t('favorites.delete', { name })}
        onPress={() => removeWithUndo(t, favorite)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  handle: { width: TOUCH_TARGET, height: 62, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingVertical: SPACING.md },
  titles: { flexShrink: 1 },
});
