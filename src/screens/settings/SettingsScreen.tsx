import type { ReactNode } from 'react';

import { RecordRows } from './RecordRows';
import { ReminderRows } from './ReminderRows';
import appConfig from '../../../app.json';
import { SaveErrorBanner } from '../../components/Banner';
import { Card, RowGroup } from '../../components/Card';
import { createOptions } from '../../components/form/ChoiceGroup';
import { SegmentedControl } from '../../components/form/SegmentedControl';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeading } from '../../components/SectionHeading';
import { useServices } from '../../context/DependencyContext';
import { useApplySettings, useSettings } from '../../context/SettingsProvider';
import { APPEARANCE_LABELS, SCREEN_TITLES, TEMPERATURE_UNIT_LABELS } from '../../domain/labels';
import { APPEARANCES, MITE_THRESHOLDS, TEMPERATURE_UNITS, type Settings } from '../../domain/types';
import { useSaveAction } from '../../hooks/useSaveAction';
import type { ScreenProps } from '../../navigation/routes';
import { saveSettings } from '../../services/settingsService';

const UNIT_OPTIONS = createOptions(TEMPERATURE_UNITS, TEMPERATURE_UNIT_LABELS);
const APPEARANCE_OPTIONS = createOptions(APPEARANCES, APPEARANCE_LABELS);
const THRESHOLD_OPTIONS = MITE_THRESHOLDS.map((value) => ({ value, label: `${value}%` }));

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const services = useServices();
  const settings = useSettings();
  const applySettings = useApplySettings();
  const { runSave, hasFailed, retrySave } = useSaveAction();

  function changeSettings(changes: Partial<Settings>): void {
    runSave(async () => {
      await saveSettings(services, changes);
      applySettings(changes);
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={SCREEN_TITLES.settings} onBack={() => navigation.goBack()} />}
      footer={hasFailed && <SaveErrorBanner onRetry={retrySave} />}
    >
      <ScrollBody>
        <SectionHeading title="Display" />
        <Card>
          <SegmentedControl
            label="Temperature"
            options={UNIT_OPTIONS}
            value={settings.tempUnit}
            onChange={(tempUnit) => changeSettings({ tempUnit })}
          />
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => changeSettings({ appearance })}
          />
        </Card>

        <SectionHeading title="Reminders" />
        <ReminderRows onChange={changeSettings} />

        <SectionHeading title="Your records" />
        <RecordRows />

        <SectionHeading title="Inspections" />
        <RowGroup>
          <SwitchRow
            icon="debug-step-over"
            title="Advance automatically"
            detail="When a step is filled in"
            isOn={settings.isAutoAdvanceEnabled}
            onChange={(isAutoAdvanceEnabled) => changeSettings({ isAutoAdvanceEnabled })}
          />
        </RowGroup>
        <Card>
          <SegmentedControl
            label="Mite rate counts as high from"
            options={THRESHOLD_OPTIONS}
            value={settings.miteThreshold}
            onChange={(miteThreshold) => changeSettings({ miteThreshold })}
          />
        </Card>

        <SectionHeading title="About" />
        <RowGroup>
          <ListRow
            icon="shield-lock-outline"
            title="Private by design"
            detail="No account and no tracking. Records leave this phone only when you export them or back up the phone."
          />
          <ListRow
            icon="information-outline"
            title={appConfig.expo.name}
            detail={`Version ${appConfig.expo.version}`}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
