import type { ReactNode } from 'react';

import { useServices } from '../../context/DependencyContext';
import { listYards } from '../../db/yardRepository';
import { removeItem } from '../../domain/collections';
import { validateName } from '../../domain/text';
import { useInitialQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { renameYard } from '../../services/hiveService';
import { NameDialog } from '../shared/NameDialog';
import { PendingDialog } from '../shared/PendingRoutes';

const TITLE = 'Rename yard';

export function RenameYardScreen({ route }: ScreenProps<'RenameYard'>): ReactNode {
  const { yardId, yardName } = route.params;
  const services = useServices();
  const query = useInitialQuery(listYards);
  if (!query.data) return <PendingDialog title={TITLE} query={query} />;
  const otherYards = removeItem(query.data, yardId);
  return (
    <NameDialog
      title={TITLE}
      submitLabel="Save"
      initialName={yardName}
      validateName={(name) => validateName(name, 'yard', otherYards)}
      saveName={(name) => renameYard(services, yardId, name)}
    />
  );
}
