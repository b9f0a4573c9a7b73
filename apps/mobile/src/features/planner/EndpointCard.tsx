import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { joinPhrases } from '../../i18n/names';
import { SPACING, type ColorRole } from '../../theme/tokens';

export type EndpointField = 'origin' | 'destination';

const FIELDS = {
  origin: { icon: CircleDot, color: 'primary', placeholderKey: 'planner.chooseOrigin' },
  destination: { icon: MapPin, color: 'tertiary', placeholderKey: 'planner.chooseDestination' },
} as const satisfies Record<
  EndpointField,
  { icon: LucideIcon; color: ColorRole; placeholderKey: string }
>;

interface Props {
  names: Record<EndpointField, string | undefined>;
  onChoose: (field: EndpointField) => void;
  onSwap: () => void;
}

export function EndpointCard({ names, onChoose, onSwap }: Props): ReactElement {
  const { t } = useTranslation();
  const renderField = (field: EndpointField): ReactElement => {
    const { icon, color, placeholderKey } = FIELDS[field];
    const name = names[field];
    return (
      <Touchable
        aria-label={joinPhrases(t, [t(`planner.${field}`), name])}
        onPress={() => onChoose(field)}
        style={styles.field}
      >
        <Icon icon={icon} size={18} color={color} />
        <AppText variant={name ? 'title' : 'body'} color={name ? 'onSurface' : 'onSurfaceVariant'}>
          {name ?? t(placeholderKey)}
        </AppText>
      </Touchable>
    );
  };
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        {renderField('origin')}
        <Divider bold />
        {renderField('destination')}
      </View>
      <IconButton icon={ArrowUpDown} label={t('planner.swap')} onPress={onSwap} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  fields: { flex: 1 },
  field: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
  },
});
