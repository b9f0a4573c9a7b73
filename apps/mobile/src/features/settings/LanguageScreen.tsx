import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useSettings } from './store';

const LANGUAGES = ['system', 'zh-Hant', 'en'] as const;

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const currentLanguage = useSettings((settings) => settings.language);
  return (
    <Screen header={<ScreenHeader title={t('settings.language')} />}>
      <ScrollContent>
        <OptionList
          options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={currentLanguage}
          onChange={(language) => useSettings.setState({ language })}
        />
      </ScrollContent>
    </Screen>
  );
}
