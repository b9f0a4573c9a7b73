import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { showMessage } from '../../components/MessageBar';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation, type ScreenProps } from '../../navigation/screens';
import { useServices } from '../../services/services';
import { useAppTheme } from '../../theme/theme';
import { RADIUS, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { findNameError, findShortcut, removeShortcut, saveShortcut } from './store';

const MAX_NAME_LENGTH = 60;

export function ShortcutEditorScreen({ route }: ScreenProps<'ShortcutEditor'>): ReactElement {
  const { path, name: initialName } = route.params;
  const { t } = useTranslation();
  const { colors, dark, textScale } = useAppTheme();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const [existing] = useState(() => findShortcut(path));
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const error = findNameError({ name, path });
  const visibleError = error === 'empty' && !isSubmitted ? undefined : error;

  // Leaving with an edited name offers to save it.
  useEffect(() => {
    if (error || name === initialName) return;
    return navigation.addListener('beforeRemove', () => {
      if (findShortcut(path) !== existing) return;
      const action = { label: t('shortcuts.save'), onPress: () => saveShortcut({ name, path }) };
      showMessage({ text: t('shortcuts.notSaved', { name }), action });
    });
  }, [error, existing, initialName, name, navigation, path, t]);

  const handleSave = (): void => {
    setIsSubmitted(true);
    if (error) return;
    saveShortcut({ name, path });
    haptics.play('success');
    showMessage({ text: t('shortcuts.saved', { name }) });
    navigation.goBack();
  };
  const handleDelete = (): void => {
    if (!existing) return;
    removeShortcut(path);
    showMessage({
      text: t('shortcuts.deleted', { name: existing.name }),
      action: { label: t('common.undo'), onPress: () => saveShortcut(existing) },
    });
    navigation.goBack();
  };
  return (
    <Screen header={<ScreenHeader title={t(existing ? 'shortcuts.edit' : 'shortcuts.create')} />}>
      <ScrollContent>
        <SectionHeader title={t('shortcuts.name')} />
        {/* Uncontrolled, because writing a value back would end a Zhuyin composition. */}
        <TextInput
          aria-label={t('shortcuts.name')}
          defaultValue={initialName}
          placeholder={t('shortcuts.namePlaceholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          autoFocus
          selectTextOnFocus
          enterKeyHint="done"
          maxLength={MAX_NAME_LENGTH}
          onChangeText={(text) => setName(text.trim())}
          onSubmitEditing={handleSave}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              backgroundColor: colors.surface,
              borderColor: visibleError ? colors.error : colors.primary,
              fontSize: TEXT_VARIANTS.body.fontSize * textScale,
            },
          ]}
        />
        <AppText variant="secondary" aria-live="polite" color={visibleError && 'error'}>
          {t(visibleError ? `shortcuts.errors.${visibleError}` : 'shortcuts.nameHint')}
        </AppText>
        <ActionButton label={t('shortcuts.save')} onPress={handleSave} />
        {existing && (
          <ActionButton
            variant="destructive"
            label={t('shortcuts.delete')}
            onPress={handleDelete}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
