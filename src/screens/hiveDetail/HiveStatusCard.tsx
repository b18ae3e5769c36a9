import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import { describeArchiving } from '../../domain/archive';
import { countDaysBetween, getYear } from '../../domain/dates';
import { formatCount, formatDate, formatTimeOfDay } from '../../domain/formatting';
import { DUE_TODAY, WITHDRAWAL_ENDS } from '../../domain/labels';
import { getDueStatus } from '../../domain/nextCheck';
import { calculateWithdrawalEnd, getTreatmentPhase } from '../../domain/treatment';
import type { Hive, Treatment } from '../../domain/types';
import { formatKilograms } from '../../domain/visitDescriptions';
import type { AppNavigation } from '../../navigation/routes';
import type { HiveOverview } from '../../services/hiveOverview';

function NextCheckRow({ hive: { id: hiveId, nextCheckAt } }: { hive: Hive }): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const { reminderHour, reminderMinute } = useSettings();
  const openDialog = (): void => navigation.navigate('NextCheck', { hiveId });
  if (nextCheckAt === null) {
    return (
      <ListRow
        icon="bell-plus-outline"
        title="No check planned"
        detail="Set a date"
        onPress={openDialog}
      />
    );
  }
  const dayCount = Math.abs(countDaysBetween(today, nextCheckAt));
  const days = formatCount(dayCount, 'day');
  const date = formatDate(nextCheckAt, today, 'long');
  const status = getDueStatus(nextCheckAt, today);
  if (status === 'overdue') {
    return (
      <ListRow
        icon="alert-circle"
        topic="danger"
        title={`Overdue by ${days}`}
        detail={`Was due ${date}`}
        onPress={openDialog}
      />
    );
  }
  return (
    <ListRow
      icon="bell-outline"
      title={
        status === 'dueToday'
          ? DUE_TODAY
          : `Next check ${dayCount === 1 ? 'tomorrow' : `in ${days}`}`
      }
      detail={`${date} at ${formatTimeOfDay(reminderHour, reminderMinute)}`}
      onPress={openDialog}
    />
  );
}

function TreatmentRow({ hiveId, treatment }: { hiveId: string; treatment: Treatment }): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const { product, endDate, inspectionId } = treatment;
  const withdrawalEnd = calculateWithdrawalEnd(treatment);
  const endPrefix = getTreatmentPhase(treatment, today) === 'running' ? 'Running until' : 'Ended';
  const lines = [
    endDate && `${endPrefix} ${formatDate(endDate, today)}`,
    withdrawalEnd && `${WITHDRAWAL_ENDS} ${formatDate(withdrawalEnd, today)}`,
  ];
  return (
    <ListRow
      icon={TOPIC_ICONS.treatment}
      topic="info"
      title={product}
      detail={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('InspectionDetail', { hiveId, inspectionId })}
    />
  );
}

export function HiveStatusCard({ overview }: { overview: HiveOverview }): ReactNode {
  const today = useToday();
  const { hive, currentTreatments, harvestKg } = overview;
  return (
    <RowGroup>
      {hive.archivedOn === null ? (
        <NextCheckRow hive={hive} />
      ) : (
        <ListRow
          icon={TOPIC_ICONS.archive}
          title="Archived"
          detail={describeArchiving(hive, today)}
        />
      )}
      {currentTreatments.map((treatment) => (
        <TreatmentRow key={treatment.id} hiveId={hive.id} treatment={treatment} />
      ))}
      {harvestKg > 0 && (
        <ListRow
          icon={TOPIC_ICONS.harvest}
          topic="honey"
          title={`${formatKilograms(harvestKg)} harvested`}
          detail={`Total for ${getYear(today)}`}
        />
      )}
    </RowGroup>
  );
}
