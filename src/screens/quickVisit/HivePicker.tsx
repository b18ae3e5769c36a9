import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { groupByYard, type NamedHive } from '../../domain/apiary';
import { formatCount } from '../../domain/formatting';
import { ALL_HIVES } from '../../domain/labels';
import { describeWholeYard } from '../../domain/quickVisit';
import { useSystemBack } from '../../hooks/useSystemBack';
import { useTheme } from '../../theme/ThemeProvider';

interface PickerOption {
  id: string;
  label: string;
  detail?: string;
  hiveIds: string[];
  /** Starts a section of the list. */
  heading?: string;
}

/** Whole yards come first, so that choosing one never needs scrolling past hives. */
function listOptions(hives: NamedHive[]): PickerOption[] {
  const groups = groupByYard(hives);
  const noYardLabel = groups.length === 1 ? ALL_HIVES : 'All with no yard';
  const yardOptions = groups.map((group) => ({
    id: group.id,
    label: group.yardId === null ? noYardLabel : describeWholeYard(group.name),
    detail: formatCount(group.hives.length, 'hive'),
    hiveIds: group.hives.map(({ id }) => id),
  }));
  const hiveOptions = groups.flatMap((group) => {
    const heading = groups.length === 1 ? 'Hives' : group.name;
    return group.hives.map(({ id, name }, index) => ({
      id,
      label: name,
      hiveIds: [id],
      heading: index === 0 ? heading : undefined,
    }));
  });
  return [...yardOptions, ...hiveOptions];
}

interface OptionRowProps {
  option: PickerOption;
  isChecked: boolean;
  onChange: (hiveIds: string[], isChecked: boolean) => void;
}

const OptionRow = memo(function OptionRow({
  option: { label, detail, hiveIds, heading },
  isChecked,
  onChange,
}: OptionRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`mb-2 gap-2`}>
      {heading !== undefined && (
        <Text role="heading" variant="label" classes="px-1 pt-3">
          {heading}
        </Text>
      )}
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={detail ? `${label}, ${detail}` : label}
        onPress={() => onChange(hiveIds, !isChecked)}
        style={tw.style(
          'min-h-16 flex-row items-center gap-3 rounded-choice',
          isChecked
            ? 'border-2 border-primary bg-surfaceSelected px-[15px] py-[7px]'
            : 'border border-divider bg-surface px-4 py-2',
        )}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={isChecked ? 'primary' : 'outline'}
        />
        <View style={tw`flex-1`}>
          <Text variant="label">{label}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
});

interface HivePickerProps {
  hives: NamedHive[];
  initialHiveIds: string[];
  onConfirm: (hiveIds: string[]) => void;
  onClose: () => void;
}

export function HivePicker({
  hives,
  initialHiveIds,
  onConfirm,
  onClose,
}: HivePickerProps): ReactNode {
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialHiveIds));
  const options = useMemo(() => listOptions(hives), [hives]);
  useSystemBack(onClose);

  const changeSelection = useCallback((hiveIds: string[], isChecked: boolean) => {
    setSelectedIds(
      (current) =>
        new Set(
          isChecked ? [...current, ...hiveIds] : [...current].filter((id) => !hiveIds.includes(id)),
        ),
    );
  }, []);

  const footer = (
    <Button
      label={
        selectedIds.size === 0
          ? 'Continue'
          : `Continue with ${formatCount(selectedIds.size, 'hive')}`
      }
      size="footer"
      isDisabled={selectedIds.size === 0}
      onPress={() => onConfirm([...selectedIds])}
    />
  );
  return (
    <Screen header={<ScreenHeader isForm title="Which hives?" onBack={onClose} />} footer={footer}>
      <List
        data={options}
        initialNumToRender={10}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            isChecked={item.hiveIds.every((id) => selectedIds.has(id))}
            onChange={changeSelection}
          />
        )}
      />
    </Screen>
  );
}
