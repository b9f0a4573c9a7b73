import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { COLOR_THEMES, type ColorTheme } from '../../theme/colorThemes';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { useIsPremium } from './entitlement';
import {
  moveSection,
  setSectionVisible,
  useSavedPersonalization,
  type HomeSection,
} from './personalization';
import { PremiumCard } from './PremiumCard';

const MOVES = [
  { name: 'moveUp', icon: ArrowUp, offset: -1 },
  { name: 'moveDown', icon: ArrowDown, offset: 1 },
] as const;

function ColorThemeRow({ name, isLocked }: { name: ColorTheme; isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { primary } = COLOR_THEMES[name][useAppTheme().dark ? 'dark' : 'light'];
  const isSelected = useSavedPersonalization(({ colorTheme }) => colorTheme === name);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isLocked}
      onPress={() => useSavedPersonalization.setState({ colorTheme: name })}
      style={styles.option}
    >
      <View style={[styles.swatch, { backgroundColor: primary }]} />
      <AppText variant={isSelected ? 'title' : 'body'} style={styles.fill}>
        {t(`premium.personalization.themes.${name}`)}
      </AppText>
      {isSelected && <Icon icon={Check} color={isLocked ? 'onSurfaceVariant' : 'primary'} />}
    </Touchable>
  );
}

function SectionRow({ name, isLocked }: { name: HomeSection; isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { sectionOrder, hiddenSections } = useSavedPersonalization();
  const isVisible = !hiddenSections.includes(name);
  const label = t(`premium.personalization.sections.${name}`);
  return (
    <Row gap="xs" style={styles.section}>
      <Touchable
        role="checkbox"
        aria-checked={isVisible}
        disabled={isLocked}
        onPress={() => setSectionVisible(name, !isVisible)}
        style={[styles.option, styles.fill]}
      >
        <Icon
          icon={isVisible ? SquareCheck : Square}
          size={24}
          color={isVisible && !isLocked ? 'primary' : 'onSurfaceVariant'}
        />
        <AppText>{label}</AppText>
      </Touchable>
      {MOVES.map((move) => {
        const newIndex = sectionOrder.indexOf(name) + move.offset;
        const isDisabled = isLocked || sectionOrder[newIndex] === undefined;
        return (
          <Touchable
            key={move.name}
            aria-label={t(`premium.personalization.${move.name}`, { name: label })}
            disabled={isDisabled}
            onPress={() => moveSection(name, newIndex)}
            style={styles.move}
          >
            <Icon icon={move.icon} color={isDisabled ? 'outlineVariant' : 'onSurface'} />
          </Touchable>
        );
      })}
    </Row>
  );
}

export function PersonalizationScreen(): ReactElement {
  const { t } = useTranslation();
  const isLocked = !useIsPremium();
  const { sectionOrder } = useSavedPersonalization();
  return (
    <Screen header={<ScreenHeader title={t('premium.personalization.title')} />}>
      <ScrollContent>
        {isLocked && <PremiumCard body={t('premium.personalization.locked')} />}
        <SectionHeader title={t('premium.benefits.themes.title')} />
        <Card isDivided role="radiogroup">
          {(Object.keys(COLOR_THEMES) as ColorTheme[]).map((name) => (
            <ColorThemeRow key={name} name={name} isLocked={isLocked} />
          ))}
        </Card>
        <SectionHeader title={t('premium.personalization.homeSections')} />
        <Card isDivided>
          {sectionOrder.map((name) => (
            <SectionRow key={name} name={name} isLocked={isLocked} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  swatch: { width: 24, height: 24, borderRadius: RADIUS.pill },
  section: { paddingRight: SPACING.xs },
  move: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
