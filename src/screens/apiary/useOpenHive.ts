import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/DependencyContext';
import { useToday } from '../../context/TodayProvider';
import type { AppNavigation } from '../../navigation/routes';
import { prefetchHiveOverview } from '../../services/hiveOverview';

/** The read starts while the finger is down, so that Hive Detail slides in with its content. */
export function useOpenHive(hiveId: string): Record<'prefetchHive' | 'openHive', () => void> {
  const navigation = useNavigation<AppNavigation>();
  const { database } = useServices();
  const params = { hiveId, today: useToday(), isJustInspected: false };

  return {
    prefetchHive: () => void prefetchHiveOverview(database, params),
    openHive: () => {
      Keyboard.dismiss();
      void prefetchHiveOverview(database, params).then(() => {
        // Another tap may have opened a screen during the read.
        if (navigation.isFocused()) navigation.navigate('HiveDetail', { hiveId });
      });
    },
  };
}
