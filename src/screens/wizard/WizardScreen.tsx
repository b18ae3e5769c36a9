import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useState, type ReactNode } from 'react';

import { useWizard, type WizardStart } from './useWizard';
import { WizardFrame } from './WizardFrame';
import { useDependencies } from '../../context/DependencyContext';
import type { SqlExecutor } from '../../db/database';
import { findPreviousInspection, isLatestInspection } from '../../db/historyRepository';
import { getHive } from '../../db/hiveRepository';
import { findDraft, getInspection } from '../../db/inspectionRepository';
import { useForegroundListener } from '../../hooks/useForegroundListener';
import { useInitialQuery, useQuery } from '../../hooks/useQuery';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { prepareDraft } from '../../services/draftService';
import { PendingScreen } from '../shared/PendingRoutes';
import { CareEditor, type CareEntry } from '../visitForm/CareEditor';

interface WizardData extends WizardStart {
  hiveName: string;
}

interface LoadedWizardProps extends WizardData {
  onRestart: () => void;
}

async function loadWizard(
  sql: SqlExecutor,
  { hiveId, inspectionId, stepIndex }: RouteParams['Wizard'],
  now: Date,
): Promise<WizardData> {
  const [hive, storedInspection] = await Promise.all([
    getHive(sql, hiveId),
    inspectionId ? getInspection(sql, inspectionId) : findDraft(sql, hiveId),
  ]);
  const inspection = storedInspection ?? (await prepareDraft(sql, hive, now));
  return {
    hiveName: hive.name,
    inspection,
    stepIndex: stepIndex ?? inspection.stepIndex,
    isStored: storedInspection !== null,
  };
}

function LoadedWizard({ hiveName, onRestart, ...start }: LoadedWizardProps): ReactNode {
  const wizard = useWizard(start);
  const [careEntry, setCareEntry] = useState<CareEntry | null>(null);
  const { id, hiveId, inspectedAt } = wizard.state.form.inspection;
  // Back-dating changes which inspection is the previous one, and whether this is the latest.
  const history = useQuery(
    useCallback(
      (sql) => {
        const position = { id, hiveId, inspectedAt };
        return Promise.all([
          findPreviousInspection(sql, position),
          isLatestInspection(sql, position),
        ]);
      },
      [hiveId, id, inspectedAt],
    ),
  );

  // A wizard that was opened and then pocketed must not keep that hour's time and weather.
  useForegroundListener(() => {
    if (wizard.isBlank) onRestart();
  });

  if (!history.data) return <PendingScreen query={history} />;
  if (careEntry)
    return (
      <CareEditor entry={careEntry} controls={wizard.controls} onClose={() => setCareEntry(null)} />
    );
  const [previous, isLatest] = history.data;
  return (
    <WizardFrame
      wizard={wizard}
      hiveName={hiveName}
      previous={previous}
      isLatest={isLatest}
      onOpenCareEntry={setCareEntry}
    />
  );
}

export function WizardScreen({ route }: ScreenProps<'Wizard'>): ReactNode {
  const { getCurrentTime } = useDependencies();
  // Gloves cannot unlock a phone. Deactivation rejects when Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const query = useInitialQuery((sql) => loadWizard(sql, route.params, getCurrentTime()));
  if (!query.data) return <PendingScreen query={query} />;
  return <LoadedWizard key={query.data.inspection.id} {...query.data} onRestart={query.reload} />;
}
