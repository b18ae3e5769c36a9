import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Pills, type Pill } from '../../components/Pills';
import { Text } from '../../components/Text';
import { FEEDING_ICONS, TOPIC_ICONS } from '../../components/topicIcons';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../context/SettingsProvider';
import { useToday } from '../../context/TodayProvider';
import { describeFeeding } from '../../domain/feeding';
import { formatDateOrToday, formatNumber } from '../../domain/formatting';
import type { Inspection } from '../../domain/types';
import {
  describeHarvest,
  describeMiteCount,
  describeStrength,
  describeVisit,
} from '../../domain/visitDescriptions';
import type { AppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';

function listVisitPills(visit: Inspection, miteThreshold: number): Pill[] {
  const { strength, honeyFrames, broodFrames, harvestKg } = visit;
  const mites = describeMiteCount(visit, miteThreshold);
  const pills: Pill[] = [];
  if (strength !== null) pills.push({ label: describeStrength(strength), topic: 'strength' });
  if (honeyFrames !== null)
    pills.push({ label: `Honey ${formatNumber(honeyFrames)}`, topic: 'honey' });
  if (broodFrames !== null)
    pills.push({ label: `Brood ${formatNumber(broodFrames)}`, topic: 'brood' });
  if (mites?.isHigh) pills.push({ label: mites.text, topic: 'danger', icon: TOPIC_ICONS.warning });
  else if (mites) pills.push({ label: mites.text, topic: 'varroa' });
  if (harvestKg !== null) {
    pills.push({
      label: describeHarvest(harvestKg),
      topic: 'honey',
      icon: TOPIC_ICONS.harvest,
    });
  }
  for (const feeding of visit.feedings) {
    pills.push({
      label: describeFeeding(feeding),
      topic: 'info',
      icon: FEEDING_ICONS[feeding.type],
    });
  }
  for (const { product } of visit.treatments) {
    pills.push({ label: product, topic: 'info', icon: TOPIC_ICONS.treatment });
  }
  return pills;
}

export const HistoryEntry = memo(function HistoryEntry({
  visit,
}: {
  visit: Inspection;
}): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const date = formatDateOrToday(visit.inspectedOn, useToday(), 'long');
  const summary = describeVisit(visit);
  const pills = listVisitPills(visit, useSettings().miteThreshold);
  return (
    <Touchable
      label={[date, summary, ...pills.map(({ label }) => label)].join(', ')}
      onPress={() =>
        navigation.navigate('InspectionDetail', { hiveId: visit.hiveId, inspectionId: visit.id })
      }
      style={tw`mb-3 gap-2 rounded-choice border border-divider bg-surface p-4`}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <Text variant="label">{date}</Text>
          <Text variant="caption" color="textMuted">
            {summary}
          </Text>
        </View>
        <Icon name="chevron-right" />
      </View>
      <Pills pills={pills} />
      {visit.notes !== '' && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {visit.notes}
        </Text>
      )}
    </Touchable>
  );
});
