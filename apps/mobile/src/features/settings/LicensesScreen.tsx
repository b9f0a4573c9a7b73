import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Sheet } from '../../components/Sheet';
import licenses from './licenses.json';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof licenses.packages)[number]>();
  return (
    <Screen header={<ScreenHeader title={t('settings.licenses')} />}>
      <ScrollContent>
        <Card isDivided>
          {licenses.packages.map((entry) => (
            <ListRow
              key={entry.name}
              title={entry.name}
              subtitle={entry.license}
              onPress={() => setSelected(entry)}
            />
          ))}
        </Card>
      </ScrollContent>
      {selected && (
        <Sheet title={selected.name} onClose={() => setSelected(undefined)}>
          <AppText variant="secondary">{licenses.texts[selected.textIndex]}</AppText>
        </Sheet>
      )}
    </Screen>
  );
}
