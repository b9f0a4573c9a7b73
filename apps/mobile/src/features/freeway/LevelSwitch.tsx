import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { joinDetails } from '../../i18n/names';
import { SPACING } from '../../theme/tokens';
import { answerLevelQuestion, updateDrive, useDrive, useDriveState } from './store';

const LEVELS = ['elevated', 'surface'] as const;

/** The manual override of the driver's level, or the question when the track cannot tell. */
export function LevelSwitch(): ReactElement {
  const { t } = useTranslation();
  const levelOverride = useDrive(({ drive }) => drive?.levelOverride);
  const matchedLevel = useDriveState(({ levelState }) => levelState.level);
  const isAmbiguous = useDriveState(({ levelState }) => levelState.isAmbiguous);
  if (isAmbiguous && !levelOverride) {
    return (
      <Card aria-live="polite" style={styles.question}>
        <AppText variant="title">{t('freeway.driving.levelQuestion')}</AppText>
        <Row>
          {LEVELS.map((level) => (
            <ActionButton
              key={level}
              label={t(`freeway.levels.${level}`)}
              onPress={() => answerLevelQuestion(level)}
              style={styles.answer}
            />
          ))}
        </Row>
      </Card>
    );
  }
  const autoLabel = joinDetails(t, [
    t('freeway.levels.auto'),
    matchedLevel && t(`freeway.levels.${matchedLevel}`),
  ]);
  return (
    <SegmentedTabs
      options={[
        { value: 'auto', label: autoLabel },
        ...LEVELS.map((value) => ({ value, label: t(`freeway.levels.${value}`) })),
      ]}
      value={levelOverride ?? 'auto'}
      onChange={(value) => updateDrive({ levelOverride: value === 'auto' ? null : value })}
    />
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm, padding: 14 },
  answer: { flex: 1 },
});
