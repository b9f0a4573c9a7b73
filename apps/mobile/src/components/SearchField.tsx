import CircleX from 'lucide-react-native/icons/circle-x';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useAppTheme } from '../theme/theme';
import { RADIUS, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';

// The server's limit.
const MAX_QUERY_LENGTH = 64;

interface Props {
  placeholder: string;
  defaultValue?: string;
  onChangeText: (text: string) => void;
}

/** Uncontrolled, because writing a value back would end a Zhuyin composition. */
export function SearchField({ placeholder, defaultValue, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors, dark, textScale } = useAppTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [hasText, setHasText] = useState(!!defaultValue);
  const handleChange = (text: string): void => {
    setHasText(text !== '');
    onChangeText(text);
  };
  return (
    <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        defaultValue={defaultValue}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoFocus
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={handleChange}
        style={[
          styles.input,
          { color: colors.onSurface, fontSize: TEXT_VARIANTS.body.fontSize * textScale },
        ]}
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          color="onSurfaceVariant"
          label={t('common.clear')}
          onPress={() => {
            inputRef.current?.clear();
            handleChange('');
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 48, borderWidth: 1, borderRadius: RADIUS.control },
  input: { flex: 1, minWidth: 0, padding: SPACING.md, outlineWidth: 0, outlineStyle: 'solid' },
});
