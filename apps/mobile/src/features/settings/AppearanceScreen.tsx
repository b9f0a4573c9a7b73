import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useSettings } from './store';

const THEMES = ['system', 'light', 'dark'] as const;
const TEXT_SCALES = [1, 1.25, 1.5, 2];

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <Screen header={<ScreenHeader title={t('settings.appearance')} />}>
      <ScrollContent>
        <SectionHeader title={t('settings.theme')} />
        <OptionList
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => useSettings.setState({ theme })}
        />
        <SectionHeader title={t('settings.textSize')} />
        <OptionList
          options={TEXT_SCALES.map((value) => ({ value, label: `${value * 100}%` }))}
          value={settings.textScale}
          onChange={(textScale) => useSettings.setState({ textScale })}
        />
      </ScrollContent>
    </Screen>
  );
}
