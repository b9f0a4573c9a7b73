import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../services/services';
import { useAppTheme, useIsLargeText } from '../../theme/theme';
import { RADIUS, SPACING, type ColorRole } from '../../theme/tokens';

const MAX_TEXT_LENGTH = 12;
// Five keys must fit across the screen, whatever the system's text size.
const MAX_KEY_FONT_SCALE = 1.4;
const DIGIT_ROWS = ['123', '456', '789'];
/** Route prefixes and suffixes as signs write them. "More" turns the page. */
const AFFIX_PAGES = [
  ['紅', '藍', '綠', '棕', '橘', '幹線', '小'],
  ['黃', 'F', '內科', '南軟', '市民', '跳蛙', '夜'],
  ['區', '副', '延', '快', 'A', 'B', 'E'],
];
const AFFIX_COLORS: Record<string, ColorRole> = {
  紅: 'error',
  藍: 'primary',
  綠: 'success',
  棕: 'warning',
  橘: 'tertiary',
};

/** Removes what one key typed. */
function removeLastKey(text: string): string {
  const affix = AFFIX_PAGES.flat().find((key) => text.endsWith(key));
  return text.slice(0, -(affix?.length ?? 1));
}

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onUseText: () => void;
}

export function RouteKeypad({ text, onChangeText, onUseText }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.sm);
  const [pageIndex, setPageIndex] = useState(0);
  const affixes = AFFIX_PAGES[pageIndex] ?? [];

  function renderTypingKey(key: string): ReactElement {
    const isDigit = /\d/.test(key);
    const label = t(`search.keypad.keys.${key}`, { defaultValue: key });
    const variant = isDigit ? 'time' : 'title';
    return (
      <Key
        key={key}
        label={label}
        isDigit={isDigit}
        onPress={() => text.length < MAX_TEXT_LENGTH && onChangeText(text + key)}
      >
        <AppText
          variant={isLargeText && !isDigit ? 'label' : variant}
          color={AFFIX_COLORS[key]}
          maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
        >
          {key}
        </AppText>
        {label !== key && !isLargeText && (
          <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
            {label}
          </AppText>
        )}
      </Key>
    );
  }

  return (
    <View
      style={[
        styles.keypad,
        { paddingBottom, backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
    >
      {DIGIT_ROWS.map((digits, rowIndex) => (
        <View key={digits} style={styles.row}>
          {[...affixes.slice(rowIndex * 2, rowIndex * 2 + 2), ...digits].map(renderTypingKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          label={t('search.keypad.more')}
          onPress={() => setPageIndex((pageIndex + 1) % AFFIX_PAGES.length)}
        >
          <AppText variant="label" maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}>
            {t('search.keypad.more')}
          </AppText>
        </Key>
        {affixes.slice(DIGIT_ROWS.length * 2).map(renderTypingKey)}
        <Key label={t('search.keypad.useText')} onPress={onUseText}>
          <Icon icon={Keyboard} size={22} />
        </Key>
        {renderTypingKey('0')}
        <Key label={t('search.keypad.backspace')} onPress={() => onChangeText(removeLastKey(text))}>
          <Icon icon={Delete} size={22} />
        </Key>
      </View>
    </View>
  );
}

interface KeyProps {
  label: string;
  isDigit?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Key({ label, isDigit, onPress, children }: KeyProps): ReactElement {
  const { colors } = useAppTheme();
  const { haptics } = useServices();
  const backgroundColor = isDigit ? colors.surface : colors.surfaceVariant;
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.key, { backgroundColor, borderColor: colors.outlineVariant }]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 6, padding: SPACING.sm, borderTopWidth: 1 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
