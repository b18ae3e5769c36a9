import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOpenHive } from './useOpenHive';
import { CARD_CLASSES } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { StrengthBadge } from '../../components/illustrations/StrengthBadge';
import { Pills, type Pill } from '../../components/Pills';
import { Text } from '../../components/Text';
import { QUEEN_STATUS_ICONS, TOPIC_ICONS } from '../../components/topicIcons';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/TodayProvider';
import type { FlaggedHive } from '../../domain/apiary';
import { formatDate } from '../../domain/formatting';
import type { HiveFlag } from '../../domain/hiveFlags';
import { DUE_TODAY } from '../../domain/labels';
import { getDueStatus } from '../../domain/nextCheck';
import type { CalendarDate } from '../../domain/types';
import { describeStrength } from '../../domain/visitDescriptions';
import { useTheme } from '../../theme/ThemeProvider';

const FLAG_STYLES: Record<HiveFlag['kind'], Omit<Pill, 'label'>> = {
  queenless: { topic: 'danger', icon: QUEEN_STATUS_ICONS.queenless },
  queenNotFound: { topic: 'brood', icon: QUEEN_STATUS_ICONS.notFound },
  queenCells: { topic: 'brood', icon: TOPIC_ICONS.queen },
  highMites: { topic: 'danger', icon: TOPIC_ICONS.warning },
  declining: { topic: 'danger', icon: 'trending-down' },
  treatment: { topic: 'info', icon: TOPIC_ICONS.treatment },
};

function describeLastInspection(inspectedOn: CalendarDate | null, today: CalendarDate): string {
  if (inspectedOn === null) return 'No inspections';
  return `Inspected ${inspectedOn === today ? 'today' : formatDate(inspectedOn, today)}`;
}

function describeDueDate(
  nextCheckAt: CalendarDate,
  today: CalendarDate,
): { text: string; isOverdue: boolean } {
  const status = getDueStatus(nextCheckAt, today);
  const date = formatDate(nextCheckAt, today);
  const texts = {
    overdue: `Overdue since ${date}`,
    dueToday: DUE_TODAY,
    upcoming: `Next check ${date}`,
  };
  return { text: texts[status], isOverdue: status === 'overdue' };
}

interface HiveRowProps {
  hive: FlaggedHive;
  onInspect: (hiveId: string) => void;
}

function InspectButton({ hive: { id, name, hasDraft }, onInspect }: HiveRowProps): ReactNode {
  const { tw, isStacked } = useTheme();
  const label = hasDraft ? 'Resume' : 'Inspect';
  const color = hasDraft ? 'onPrimary' : 'text';
  return (
    <Touchable
      label={`${label} ${name}`}
      onPress={() => onInspect(id)}
      style={tw.style(
        'items-center justify-center rounded-choice',
        isStacked ? 'mx-3 mb-3 flex-row gap-2' : 'absolute right-3 top-3 min-h-16 min-w-17 px-1',
        hasDraft ? 'bg-primary' : 'bg-surfaceRaised',
      )}
    >
      <Icon name={hasDraft ? TOPIC_ICONS.draft : TOPIC_ICONS.inspect} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export const HiveRow = memo(function HiveRow({ hive, onInspect }: HiveRowProps): ReactNode {
  const { tw, isNarrow, isStacked } = useTheme();
  const { prefetchHive, openHive } = useOpenHive(hive.id);
  const today = useToday();
  const lastInspection = describeLastInspection(hive.lastInspectedOn, today);
  const dueDate = hive.nextCheckAt === null ? null : describeDueDate(hive.nextCheckAt, today);
  const dueColor = dueDate?.isOverdue ? 'danger' : 'text';
  const spokenParts = [
    hive.name,
    lastInspection,
    dueDate?.text,
    hive.strength !== null && describeStrength(hive.strength),
    ...hive.flags.map(({ label }) => label),
  ];

  const dueLine = dueDate && (
    <View style={tw`flex-row items-center gap-1`}>
      <Icon name={dueDate.isOverdue ? 'alert-circle' : 'bell-outline'} size={16} color={dueColor} />
      <Text variant="captionStrong" color={dueColor} classes="shrink">
        {dueDate.text}
      </Text>
    </View>
  );

  return (
    <View style={tw.style(CARD_CLASSES, 'mb-2')}>
      <Touchable
        label={spokenParts.filter(Boolean).join(', ')}
        onPressIn={prefetchHive}
        onPress={openHive}
        style={tw`gap-2 p-3`}
      >
        <View style={tw.style('min-h-16 flex-row items-center gap-2', !isStacked && 'pr-17.5')}>
          <StrengthBadge strength={hive.strength} />
          <View style={tw`flex-1`}>
            <Text variant="title">{hive.name}</Text>
            <Text variant="caption" color="textMuted">
              {lastInspection}
            </Text>
            {!isNarrow && dueLine}
          </View>
        </View>
        {isNarrow && dueLine}
        {hive.flags.length > 0 && (
          <View style={!isNarrow && tw`pl-16`}>
            <Pills pills={hive.flags.map(({ kind, label }) => ({ label, ...FLAG_STYLES[kind] }))} />
          </View>
        )}
      </Touchable>
      <InspectButton hive={hive} onInspect={onInspect} />
    </View>
  );
});
