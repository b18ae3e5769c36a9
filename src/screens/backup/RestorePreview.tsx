import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { Text } from '../../components/Text';
import { countLogbook, type Backup, type LogbookCounts } from '../../domain/backup/backupFormat';
import { toCalendarDate } from '../../domain/dates';
import { formatDate, formatGroupedNumber, formatTime } from '../../domain/formatting';

function CountCard({
  title,
  detail,
  counts,
}: {
  title: string;
  detail: string;
  counts: LogbookCounts;
}): ReactNode {
  return (
    <View role="group" aria-label={title}>
      <Card>
        <View>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
        <DetailList
          details={[
            { label: 'Hives', value: formatGroupedNumber(counts.hiveCount) },
            { label: 'Visits', value: formatGroupedNumber(counts.visitCount) },
            { label: 'Treatments', value: formatGroupedNumber(counts.treatmentCount) },
          ]}
        />
      </Card>
    </View>
  );
}

interface RestorePreviewProps {
  title: string;
  backup: Backup;
  /** Null when the current database cannot be read. */
  currentCounts: LogbookCounts | null;
}

export const RestorePreview = memo(function RestorePreview({
  title,
  backup: { createdAt, logbook },
  currentCounts,
}: RestorePreviewProps): ReactNode {
  const createdOn = formatDate(toCalendarDate(new Date(createdAt)), null);
  return (
    <>
      <CountCard
        title={title}
        detail={`Made ${createdOn} at ${formatTime(createdAt)}`}
        counts={countLogbook(logbook)}
      />
      {currentCounts ? (
        <>
          <CountCard title="On this phone now" detail="Will be replaced" counts={currentCounts} />
          <Banner
            icon="shield-check-outline"
            title="You can undo this"
            detail="What is here now is kept as a safety copy."
          />
        </>
      ) : (
        <Banner
          icon="shield-check-outline"
          title="Replaces the unreadable logbook"
          detail="The damaged file is kept on this phone."
        />
      )}
    </>
  );
});
