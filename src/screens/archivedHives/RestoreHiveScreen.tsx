import type { ReactNode } from 'react';

import { useServices } from '../../context/DependencyContext';
import { listActiveHives } from '../../db/hiveRepository';
import { validateName } from '../../domain/text';
import { useInitialQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { restoreHive } from '../../services/hiveService';
import { NameDialog } from '../shared/NameDialog';
import { PendingDialog } from '../shared/PendingRoutes';

const TITLE = 'Choose a new name';

/** Opens when an active hive has taken the archived hive's name. */
export function RestoreHiveScreen({ route }: ScreenProps<'RestoreHive'>): ReactNode {
  const { hiveId, hiveName } = route.params;
  const services = useServices();
  const query = useInitialQuery(listActiveHives);
  if (!query.data) return <PendingDialog title={TITLE} query={query} />;
  return (
    <NameDialog
      title={TITLE}
      submitLabel="Restore"
      initialName={hiveName}
      validateName={(name) => validateName(name, 'hive', query.data)}
      saveName={(name) => restoreHive(services, hiveId, name)}
    />
  );
}
