import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormDialog } from '../../components/FormDialog';
import { LoadStatus, type LoadStatusProps } from '../../components/LoadStatus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useTheme } from '../../theme/ThemeProvider';

interface PendingRouteProps {
  title?: string;
  query: LoadStatusProps;
}

/** A screen whose data is loading or could not be read. */
export function PendingScreen({ title = '', query }: PendingRouteProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <ScrollBody>
        <LoadStatus {...query} />
      </ScrollBody>
    </Screen>
  );
}

/** A dialog whose data is loading or could not be read. */
export function PendingDialog({ title = '', query }: PendingRouteProps): ReactNode {
  const navigation = useNavigation();
  const { tw } = useTheme();
  if (!query.hasFailed) return <View style={tw`flex-1 bg-scrim`} />;
  return (
    <FormDialog title={title} onCancel={() => navigation.goBack()}>
      <LoadStatus {...query} />
    </FormDialog>
  );
}
