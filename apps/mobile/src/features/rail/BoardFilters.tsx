import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/client';
import { ChipRow, FilterChip } from '../../components/FilterChip';
import { MenuChip } from '../../components/MenuChip';
import { getName } from '../../i18n/names';
import type { ScreenParams } from '../../navigation/screens';
import { SPACING } from '../../theme/tokens';
import type { Direction } from './calls';

const LIST_KINDS = ['departures', 'arrivals'] as const;
const ANY_DESTINATION = '';

export type ListKind = (typeof LIST_KINDS)[number];

interface Props {
  directions: Schemas['BoardDirection'][];
  direction: Direction | undefined;
  destinations: Schemas['ThsrDestination'][];
  destinationId: string | undefined;
  listKind: ListKind;
  startsNow: boolean;
  onChange: (changes: Partial<ScreenParams['RailBoard']>) => void;
  onChangeListKind: (listKind: ListKind) => void;
}

export function BoardFilters({
  directions,
  direction,
  destinations,
  destinationId,
  listKind,
  startsNow,
  onChange,
  onChangeListKind,
}: Props): ReactElement {
  const { t } = useTranslation();

  function formatDirection({ direction: value, nextStation }: Schemas['BoardDirection']): string {
    const label = t(`rail.directions.${value}`);
    // "Clockwise" alone means little to a rider, unlike "southbound".
    const needsStation = nextStation && value.endsWith('clockwise');
    return needsStation
      ? t('rail.directionToward', { direction: label, name: getName(t, nextStation) })
      : label;
  }

  const destinationOptions = destinations.map((item) => ({
    value: item.stopId,
    label: t('rail.thsr.toStation', { name: getName(t, item) }),
  }));
  return (
    <ChipRow>
      {!startsNow && (
        <FilterChip
          icon={RotateCcw}
          label={t('rail.backToNow')}
          onPress={() => onChange({ startTime: undefined })}
        />
      )}
      {directions.map((item) => (
        <FilterChip
          key={item.direction}
          label={formatDirection(item)}
          isSelected={item.direction === direction}
          onPress={() =>
            onChange({
              direction: item.direction === direction ? undefined : item.direction,
              destinationId: undefined,
            })
          }
        />
      ))}
      <View style={styles.spacer} />
      {destinations.length > 0 && (
        <MenuChip
          title={t('rail.thsr.destination')}
          options={[
            { value: ANY_DESTINATION, label: t('rail.thsr.anyDestination') },
            ...destinationOptions,
          ]}
          value={destinationId ?? ANY_DESTINATION}
          onChange={(value) => onChange({ destinationId: value || undefined })}
        />
      )}
      <MenuChip
        title={t('rail.listKind')}
        options={LIST_KINDS.map((value) => ({ value, label: t(`rail.${value}`) }))}
        value={listKind}
        onChange={onChangeListKind}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ spacer: { flexGrow: 1, marginRight: -SPACING.sm } });
