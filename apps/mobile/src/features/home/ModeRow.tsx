import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/screens';
import { useAppTheme, useFontScale } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';

// At the default text size. The row wraps when larger labels no longer fit.
const MIN_BUTTON_WIDTH = 56;

export function ModeRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const flexBasis = MIN_BUTTON_WIDTH * useFontScale();
  const modes = [
    { name: 'trains', icon: TrainFront, open: () => navigation.navigate('StationPairs') },
    { name: 'metro', icon: TrainFrontTunnel, open: () => navigation.navigate('MetroMap') },
    { name: 'buses', icon: Bus, open: () => navigation.navigate('Search', { mode: 'keypad' }) },
    { name: 'bikes', icon: Bike, open: () => navigation.navigate('BikeBoard') },
    { name: 'freeway', icon: Car, open: () => navigation.navigate('Freeway') },
  ] as const;
  return (
    <View style={styles.row}>
      {modes.map(({ name, icon, open }) => (
        <Touchable key={name} onPress={open} style={[styles.button, { flexBasis }]}>
          <View
            style={[
              styles.tile,
              { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
            ]}
          >
            <Icon icon={icon} size={22} color="primary" />
          </View>
          <AppText variant="captionBold">{t(`home.modes.${name}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  button: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs },
  tile: {
    width: 50,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 14,
  },
});
