import { useLinkTo } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import Clock from 'lucide-react-native/icons/clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { getName } from '../../i18n/names';
import { useAppNavigation } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import { describeFavorite } from '../favorites/favoriteKinds';
import { useFavorites } from '../favorites/store';
import { getFavoritePath } from './paths';
import { useShortcuts } from './store';

const BUILT_IN_SHORTCUTS = [
  { name: 'station', icon: TrainFront },
  { name: 'departures', icon: Clock },
  { name: 'nearbyBus', icon: Bus },
  { name: 'nearbyBikes', icon: Bike },
] as const;

function SavedShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkTo();
  const { shortcuts } = useShortcuts();
  if (shortcuts.length === 0) {
    return (
      <EmptyState icon={Mic} title={t('shortcuts.empty.title')} body={t('shortcuts.empty.body')} />
    );
  }
  return (
    <Card isDivided>
      {shortcuts.map(({ name, path }) => (
        <Row key={path} gap="xs" style={styles.shortcut}>
          <View style={styles.fill}>
            <ListRow
              icon={Mic}
              title={name}
              subtitle={t(Platform.OS === 'android' ? 'shortcuts.inLauncher' : 'shortcuts.phrase', {
                name,
              })}
              trailing={false}
              onPress={() => linkTo(`/${path}`)}
            />
          </View>
          <IconButton
            icon={Pencil}
            color="onSurfaceVariant"
            label={t('shortcuts.editNamed', { name })}
            onPress={() => navigation.push('ShortcutEditor', { name, path })}
          />
        </Row>
      ))}
    </Card>
  );
}

function ShortcutSources(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shortcuts } = useShortcuts();
  const unusedFavorites = useFavorites().favorites.filter(
    (favorite) => !shortcuts.some(({ path }) => path === getFavoritePath(favorite)),
  );
  return (
    <Card isDivided>
      {unusedFavorites.map((favorite) => {
        const { badge, subtitle } = describeFavorite(t, navigation, favorite);
        const shortcut = { name: getName(t, favorite), path: getFavoritePath(favorite) };
        return (
          <ListRow
            key={favorite.id}
            leading={badge}
            title={shortcut.name}
            subtitle={subtitle}
            trailing={<Icon icon={Plus} color="primary" />}
            onPress={() => navigation.push('ShortcutEditor', shortcut)}
          />
        );
      })}
      <ListRow
        icon={Route}
        title={t('shortcuts.fromPlan.title')}
        subtitle={t('shortcuts.fromPlan.body')}
        onPress={() => navigation.navigate('PlanTab')}
      />
    </Card>
  );
}

export function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <Screen header={<ScreenHeader title={t('shortcuts.title')} />}>
      <ScrollContent>
        <SavedShortcuts />
        <SectionHeader title={t('shortcuts.addFrom')} />
        <ShortcutSources />
        <SectionHeader title={t(`shortcuts.${platform}.heading`)} />
        <Card isDivided>
          {BUILT_IN_SHORTCUTS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`shortcuts.builtIn.${name}`)}
              body={t(`shortcuts.${platform}.${name}`)}
            />
          ))}
        </Card>
        <Card>
          <InfoRow
            icon={LayoutGrid}
            title={t('widgets.title')}
            body={t(`widgets.help.${platform}`)}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shortcut: { paddingRight: SPACING.xs } });
