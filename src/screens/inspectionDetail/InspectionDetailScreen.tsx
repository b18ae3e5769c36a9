import { useCallback, useState, type ReactNode } from 'react';

import { DeleteVisitDialog } from './DeleteVisitDialog';
import { listDetailSections } from './detailSections';
import { KeyFigures } from './KeyFigures';
import { SectionCard } from './SectionCard';
import { Button, ButtonRow } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import { getHive } from '../../db/hiveRepository';
import { getInspection } from '../../db/inspectionRepository';
import { formatDate, formatTime, joinDetails } from '../../domain/formatting';
import { INSPECTION_KIND_LABELS } from '../../domain/labels';
import { STEP_IDS, type StepId } from '../../domain/wizardSteps';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { PendingScreen } from '../shared/PendingRoutes';
import { returnToOpenEditor } from '../shared/stackActions';

export function InspectionDetailScreen({
  navigation,
  route,
}: ScreenProps<'InspectionDetail'>): ReactNode {
  const { hiveId, inspectionId } = route.params;
  const settings = useSettings();
  const today = useToday();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const query = useQuery(
    useCallback(
      (sql) => Promise.all([getHive(sql, hiveId), getInspection(sql, inspectionId)]),
      [hiveId, inspectionId],
    ),
  );
  if (!query.data) return <PendingScreen query={query} />;
  const [hive, visit] = query.data;
  const isEditable = hive.status === 'active';

  function openEditor(stepId: StepId): void {
    if (returnToOpenEditor(navigation, hiveId, inspectionId)) return;
    if (visit.kind === 'quick') navigation.navigate('QuickVisit', { hiveId, inspectionId });
    else
      navigation.navigate('Wizard', {
        hiveId,
        inspectionId,
        stepIndex: STEP_IDS.indexOf(stepId),
      });
  }

  function confirmDeletion(): void {
    if (!returnToOpenEditor(navigation, hiveId, inspectionId)) setIsConfirmingDeletion(true);
  }

  const footer = isEditable && (
    <ButtonRow>
      <Button
        label="Delete"
        icon={TOPIC_ICONS.delete}
        variant="danger"
        size="footer"
        flex={1}
        onPress={confirmDeletion}
      />
      <Button
        label="Edit"
        icon="pencil-outline"
        size="footer"
        flex={1}
        onPress={() => openEditor('queen')}
      />
    </ButtonRow>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatDate(visit.inspectedOn, today, 'long')}
          onBack={() => navigation.goBack()}
        />
      }
      footer={footer}
    >
      <ScrollBody>
        <Text variant="caption" color="textMuted" classes="px-1">
          {joinDetails([
            hive.name,
            INSPECTION_KIND_LABELS[visit.kind],
            formatTime(visit.inspectedAt),
          ])}
        </Text>
        <KeyFigures inspection={visit} />
        {listDetailSections(visit, settings, today).map((section, index) => (
          <SectionCard
            key={index}
            section={section}
            onEdit={isEditable ? () => openEditor(section.stepId) : undefined}
          />
        ))}
      </ScrollBody>
      {isConfirmingDeletion && (
        <DeleteVisitDialog
          visit={visit}
          onDeleted={() => navigation.pop()}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
