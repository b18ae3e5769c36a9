import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconBadge, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Topic } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

const ROW_CLASSES = 'min-h-16 flex-row items-center gap-3 py-2.5';

interface RowContentProps {
  icon: IconName;
  topic?: Topic;
  title: string;
  detail?: string;
}

function formatRowLabel({ title, detail }: RowContentProps): string {
  return detail ? `${title}, ${detail}` : title;
}

function RowContent({ icon, topic, title, detail }: RowContentProps): ReactNode {
  const { tw, isStacked } = useTheme();
  return (
    <>
      {!isStacked && <IconBadge name={icon} topic={topic} />}
      <View style={tw`flex-1`}>
        <Text variant="label" color={topic === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  trailingIcon?: IconName | null;
}

export function ListRow({
  onPress,
  trailingIcon = 'chevron-right',
  ...content
}: ListRowProps): ReactNode {
  const { tw } = useTheme();
  if (!onPress) {
    return (
      <View accessible style={tw.style(ROW_CLASSES)}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      label={formatRowLabel(content)}
      onPress={() => onPress()}
      style={tw.style(ROW_CLASSES)}
    >
      <RowContent {...content} />
      {trailingIcon && <Icon name={trailingIcon} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, because the system control is too small for a glove. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={formatRowLabel(content)}
      onPress={() => onChange(!isOn)}
      style={tw.style(ROW_CLASSES)}
    >
      <RowContent {...content} />
      <View
        style={tw.style(
          'h-8 w-13 justify-center rounded-full border-2 px-0.5',
          isOn ? 'items-end border-primary bg-primary' : 'border-outline bg-surfaceRaised',
        )}
      >
        <View
          style={tw.style(
            'items-center justify-center rounded-full',
            isOn ? 'h-6 w-6 bg-onPrimary' : 'ml-1 h-4 w-4 bg-outline',
          )}
        >
          {isOn && <Icon name="check" size={16} color="primary" />}
        </View>
      </View>
    </Touchable>
  );
}
