import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_CLASSES, Divider } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { ListRow } from '../../components/ListRow';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { formatHiveName, type TreatmentEntry } from '../../domain/exports/treatmentRecord';
import { joinDetails } from '../../domain/formatting';
import { listTreatmentDetails } from '../../domain/treatmentDetails';
import type { AppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';

export const TreatmentCard = memo(function TreatmentCard({
  entry,
}: {
  entry: TreatmentEntry;
}): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const { product, yardName, hiveId, inspectionId } = entry;
  return (
    <View style={tw.style(CARD_CLASSES, 'mb-3 px-4 pb-4')}>
      <ListRow
        icon={TOPIC_ICONS.treatment}
        topic="info"
        title={product}
        detail={joinDetails([formatHiveName(entry), yardName])}
        onPress={() => navigation.navigate('InspectionDetail', { hiveId, inspectionId })}
      />
      <Divider />
      <View accessible style={tw`gap-1.5 pt-3`}>
        <DetailList
          details={listTreatmentDetails(entry, today).filter(({ value }) => value !== null)}
        />
      </View>
    </View>
  );
});
