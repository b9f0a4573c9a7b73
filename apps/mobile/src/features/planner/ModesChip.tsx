import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FilterChip } from '../../components/FilterChip';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/tokens';
import { toggleMode, TRANSIT_MODES, usePlannerPreferences } from './preferences';

export function ModesChip(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const excludedModes = usePlannerPreferences((state) => state.excludedModes);
  const includedCount = TRANSIT_MODES.length - excludedModes.length;
  const isFiltered = excludedModes.length > 0;
  return (
    <>
      <FilterChip
        label={
          isFiltered ? t('planner.modeCount', { count: includedCount }) : t('planner.allModes')
        }
        isSelected={isFiltered}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('planner.modesTitle')} onClose={() => setIsOpen(false)}>
          <Card isDivided>
            {TRANSIT_MODES.map((mode) => {
              const isIncluded = !excludedModes.includes(mode);
              const isLastIncluded = isIncluded && includedCount === 1;
              return (
                <Touchable
                  key={mode}
                  role="checkbox"
                  aria-checked={isIncluded}
                  disabled={isLastIncluded}
                  onPress={() => toggleMode(mode)}
                  style={styles.row}
                >
                  <Icon
                    icon={isIncluded ? SquareCheck : Square}
                    size={22}
                    color={isIncluded && !isLastIncluded ? 'primary' : 'onSurfaceVariant'}
                  />
                  <AppText>{t(`planner.modes.${mode}`)}</AppText>
                </Touchable>
              );
            })}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
});
