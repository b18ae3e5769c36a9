import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { HivePicker } from './HivePicker';
import { QuickVisitForm } from './QuickVisitForm';
import { useDependencies } from '../../context/DependencyContext';
import { useSettings } from '../../context/SettingsProvider';
import { listActiveHives } from '../../db/hiveRepository';
import { getInspection } from '../../db/inspectionRepository';
import type { NamedHive } from '../../domain/apiary';
import { createInspection } from '../../domain/inspection';
import { INSPECTION_KIND_LABELS } from '../../domain/labels';
import type { Inspection } from '../../domain/types';
import { createVisitForm } from '../../domain/visitForm';
import { useInitialQuery } from '../../hooks/useQuery';
import type { AppNavigation, ScreenProps } from '../../navigation/routes';
import { createId } from '../../services/ids';
import { PendingScreen } from '../shared/PendingRoutes';
import { CareEditor, type CareEntry } from '../visitForm/CareEditor';

interface LoadedQuickVisitProps {
  initialVisit: Inspection;
  initialHiveIds: string[];
  hives: NamedHive[];
}

/** Holds the visit while its three views replace one another. */
function LoadedQuickVisit({
  initialVisit,
  initialHiveIds,
  hives,
}: LoadedQuickVisitProps): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const { tempUnit } = useSettings();
  const [form, setForm] = useState(() => createVisitForm(initialVisit, tempUnit));
  const [hiveIds, setHiveIds] = useState(initialHiveIds);
  const [isPickingHives, setIsPickingHives] = useState(initialHiveIds.length === 0);
  const [careEntry, setCareEntry] = useState<CareEntry | null>(null);

  if (isPickingHives) {
    return (
      <HivePicker
        hives={hives}
        initialHiveIds={hiveIds}
        onConfirm={(selectedIds) => {
          setHiveIds(selectedIds);
          setIsPickingHives(false);
        }}
        onClose={() => (hiveIds.length === 0 ? navigation.pop() : setIsPickingHives(false))}
      />
    );
  }
  if (careEntry)
    return (
      <CareEditor
        entry={careEntry}
        controls={{ form, applyEdit: setForm }}
        onClose={() => setCareEntry(null)}
      />
    );
  return (
    <QuickVisitForm
      initialVisit={initialVisit}
      form={form}
      onUpdateForm={setForm}
      hives={hives}
      hiveIds={hiveIds}
      onPickHives={() => setIsPickingHives(true)}
      onOpenCareEntry={setCareEntry}
    />
  );
}

export function QuickVisitScreen({ route }: ScreenProps<'QuickVisit'>): ReactNode {
  const { hiveId, inspectionId } = route.params;
  const { getCurrentTime } = useDependencies();
  const query = useInitialQuery(async (sql) => ({
    hives: await listActiveHives(sql),
    // A new visit is a template: each saved copy gets its own hiveId.
    initialVisit: inspectionId
      ? await getInspection(sql, inspectionId)
      : createInspection({ id: createId(), hiveId: '', kind: 'quick' }, getCurrentTime()),
  }));
  if (!query.data) return <PendingScreen title={INSPECTION_KIND_LABELS.quick} query={query} />;
  const { hives } = query.data;
  const initialHives = hives.length === 1 ? hives : hives.filter(({ id }) => id === hiveId);
  return <LoadedQuickVisit {...query.data} initialHiveIds={initialHives.map(({ id }) => id)} />;
}
