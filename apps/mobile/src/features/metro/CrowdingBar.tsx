import type { TFunction } from 'i18next';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { joinPhrases } from '../../i18n/names';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, TONES } from '../../theme/tokens';

const LEVELS = [
  { name: 'comfortable', tone: 'success' },
  { name: 'moderate', tone: 'warning' },
  { name: 'busy', tone: 'error' },
  { name: 'crowded', tone: 'error' },
] as const;
// Four figures fit a car at 320 dp only if they overlap.
const FIGURE_OVERLAP = -3;

function getLevel(level: number): (typeof LEVELS)[number] {
  return LEVELS[level - 1] ?? LEVELS[0];
}

export function describeCrowding(t: TFunction, levels: number[]): string {
  return joinPhrases(
    t,
    levels.map((level, index) =>
      t('metro.carCrowding', {
        car: index + 1,
        level: t(`metro.crowding.${getLevel(level).name}`),
      }),
    ),
  );
}

/** One cell per car, with one figure per level. The row around it carries the label. */
export function CrowdingBar({ levels }: { levels: number[] }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.train}>
      {levels.map((level, carIndex) => {
        const { text, background } = TONES[getLevel(level).tone];
        return (
          <View key={carIndex} style={[styles.car, { backgroundColor: colors[background] }]}>
            {LEVELS.slice(0, level).map(({ name }) => (
              <View key={name} style={styles.figure}>
                <Icon icon={UserRound} size={13} color={text} />
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  train: { flexDirection: 'row', gap: 3, borderRadius: RADIUS.badge, overflow: 'hidden' },
  car: {
    flex: 1,
    height: 26,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 3,
  },
  figure: { marginHorizontal: FIGURE_OVERLAP / 2 },
});
