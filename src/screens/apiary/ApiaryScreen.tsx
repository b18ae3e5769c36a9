import { type ReactNode, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { ApiaryHeader } from './ApiaryHeader';
import { BackupPrompt } from './BackupPrompt';
import { HiveList } from './HiveList';
import { Button, ButtonRow } from '../../components/Button';
import { BrandComb } from '../../components/illustrations/BrandComb';
import { LoadStatus } from '../../components/LoadStatus';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useToday } from '../../context/TodayProvider';
import { listHiveSummaries } from '../../db/apiaryRepository';
import { shouldPromptForBackup } from '../../db/backupRepository';
import type { CachedQuery } from '../../db/database';
import type { HiveSummary } from '../../domain/hiveFlags';
import { INSPECTION_KIND_LABELS, SCREEN_TITLES } from '../../domain/labels';
import type { CalendarDate } from '../../domain/types';
import { useCachedQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { AlertsOffBanner } from '../shared/AlertsOffBanner';

/** Cached, so that returning to Apiary without a change renders no row again. */
function createApiaryQuery(today: CalendarDate): CachedQuery<[HiveSummary[], boolean]> {
  return {
    cacheKey: `apiary:${today}`,
    operation: (sql) => Promise.all([listHiveSummaries(sql, today), shouldPromptForBackup(sql)]),
  };
}

export function ApiaryScreen({ navigation, route }: ScreenProps<'Apiary'>): ReactNode {
  const today = useToday();
  const query = useCachedQuery(useMemo(() => createApiaryQuery(today), [today]));
  const header = <ApiaryHeader hasBackButton={route.params?.hasBackButton ?? false} />;

  function openHiveForm(): void {
    // The dialog would not notice a keyboard that the search field had already opened.
    Keyboard.dismiss();
    navigation.navigate('HiveForm', {});
  }

  if (!query.data) {
    return (
      <Screen header={header}>
        <ScrollBody>
          <LoadStatus {...query} />
        </ScrollBody>
      </Screen>
    );
  }

  const [hives, hasBackupPrompt] = query.data;
  if (hives.length === 0) {
    const firstRunFooter = (
      <>
        <Button label={SCREEN_TITLES.addHive} icon="plus" size="footer" onPress={openHiveForm} />
        <Button
          label={SCREEN_TITLES.restore}
          variant="plain"
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </>
    );
    return (
      <Screen header={header} footer={firstRunFooter}>
        <ScrollBody>
          <MessageView
            illustration={<BrandComb />}
            title="No hives yet"
            message="Add your first hive to start its log. Everything stays on this phone and works without signal."
          />
        </ScrollBody>
      </Screen>
    );
  }

  const banners = (
    <>
      <AlertsOffBanner />
      {hasBackupPrompt && <BackupPrompt onDismissed={query.reload} />}
    </>
  );
  const footer = (
    <ButtonRow>
      <Button
        label={INSPECTION_KIND_LABELS.quick}
        variant="secondary"
        size="footer"
        flex={1}
        onPress={() => navigation.navigate('QuickVisit', {})}
      />
      <Button
        label={SCREEN_TITLES.addHive}
        icon="plus"
        size="footer"
        flex={1}
        onPress={openHiveForm}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <HiveList hives={hives} banners={banners} />
    </Screen>
  );
}
