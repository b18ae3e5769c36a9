import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';

interface NextHiveButtonProps {
  hiveName: string;
  onPress: () => void;
}

export function NextHiveButton({ hiveName, onPress }: NextHiveButtonProps): ReactNode {
  const { tw } = useTheme();
  const label = `Next hive: ${hiveName}`;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      style={tw`min-h-18 flex-row items-center gap-3 rounded-card bg-primary px-5 py-3`}
    >
      <View style={tw`flex-1`}>
        <Text variant="title" color="onPrimary">
          {label}
        </Text>
        <Text variant="caption" color="onPrimary">
          Not yet inspected today
        </Text>
      </View>
      <Icon name="arrow-right" size={28} color="onPrimary" />
    </Touchable>
  );
}
