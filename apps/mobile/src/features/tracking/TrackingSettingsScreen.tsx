import BellRing from 'lucide-react-native/icons/bell-ring';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pin from 'lucide-react-native/icons/pin';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { InfoRow } from '../../components/InfoRow';
import { OptionList } from '../../components/OptionList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../services/services';
import { NotificationNotice } from './NotificationNotice';
import { speakIfEnabled, useVoice } from './voice';

const RULE_ICONS = [
  ['boarding', BellRing],
  ['stop', DoorOpen],
  ['transfer', Shuffle],
  ['liveMode', Pin],
] as const;

export function TrackingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { isEnabled } = useVoice();
  const changeVoice = (value: 'on' | 'off'): void => {
    useVoice.setState({ isEnabled: value === 'on' });
    speakIfEnabled(speech, t, t('tracking.voice.enabled'));
  };
  return (
    <Screen header={<ScreenHeader title={t('tracking.settings.title')} />}>
      <ScrollContent>
        <NotificationNotice />
        <SectionHeader title={t('tracking.settings.voice')} />
        <OptionList
          options={(['on', 'off'] as const).map((value) => ({
            value,
            label: t(`tracking.settings.voiceOptions.${value}`),
          }))}
          value={isEnabled ? 'on' : 'off'}
          onChange={changeVoice}
        />
        <SectionHeader title={t('tracking.settings.rulesTitle')} />
        <Card isDivided>
          {RULE_ICONS.map(([rule, icon]) => (
            <InfoRow
              key={rule}
              icon={icon}
              title={t(`tracking.settings.rules.${rule}.title`)}
              body={t(`tracking.settings.rules.${rule}.body`)}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
