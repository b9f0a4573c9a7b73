import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { SearchHeaderFrame } from './SearchHeader';

/** Shows what the keypad typed. It is no text input, so the system's keyboard stays closed. */
export function KeypadHeader({
  text,
  onClear,
}: {
  text: string;
  onClear: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <SearchHeaderFrame>
      <Row style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.primary }]}>
        <AppText
          aria-live="polite"
          variant={text ? 'header' : 'body'}
          color={text ? 'onSurface' : 'onSurfaceVariant'}
          numberOfLines={1}
          style={styles.text}
        >
          {text || t('search.keypad.placeholder')}
        </AppText>
        {text !== '' && (
          <IconButton
            icon={CircleX}
            color="onSurfaceVariant"
            label={t('common.clear')}
            onPress={onClear}
          />
        )}
      </Row>
    </SearchHeaderFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minHeight: 48, borderWidth: 1, borderRadius: RADIUS.control },
  text: { flex: 1, paddingHorizontal: SPACING.md },
});
