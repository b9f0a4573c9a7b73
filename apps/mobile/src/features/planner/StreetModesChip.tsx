import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '../../components/FilterChip';
import { Footnote } from '../../components/Footnote';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Sheet } from '../../components/Sheet';
import { getStreetModeIcon } from './modeIcons';
import { STREET_MODES, usePlannerPreferences } from './preferences';

const FIELDS = ['firstMileMode', 'lastMileMode'] as const;

/** How the rider reaches the first stop and leaves the last. */
export function StreetModesChip(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const preferences = usePlannerPreferences();
  const modes = [...new Set(FIELDS.map((field) => preferences[field]))];
  return (
    <>
      <FilterChip
        icon={getStreetModeIcon(preferences.firstMileMode)}
        label={modes.map((mode) => t(`planner.streetModes.${mode}`)).join(' / ')}
        isSelected={modes.some((mode) => mode !== 'walk')}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('planner.streetModesTitle')} onClose={() => setIsOpen(false)}>
          {FIELDS.map((field) => (
            <Fragment key={field}>
              <SectionHeader title={t(`planner.${field}`)} />
              <SegmentedTabs
                options={STREET_MODES.map((value) => ({
                  value,
                  label: t(`planner.streetModes.${value}`),
                }))}
                value={preferences[field]}
                onChange={(mode) => usePlannerPreferences.setState({ [field]: mode })}
              />
            </Fragment>
          ))}
          <Footnote text={t('planner.streetModesNote')} />
        </Sheet>
      )}
    </>
  );
}
