import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { YardGroup } from '../../domain/apiary';
import { formatCount } from '../../domain/formatting';
import type { AppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';

export function YardHeading({
  group: { yardId, name, hives },
}: {
  group: YardGroup<unknown>;
}): ReactNode {
  const { tw, isStacked } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const title = (
    <Text role="heading" variant="title" classes="shrink">
      {name}
    </Text>
  );
  return (
    <View style={tw`min-h-touch flex-row items-center justify-between gap-3 px-1`}>
      {yardId === null ? (
        title
      ) : (
        <Touchable
          label={`${name}, rename yard`}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('RenameYard', { yardId, yardName: name });
          }}
          style={tw`shrink flex-row items-center gap-2 py-2`}
        >
          {title}
          <Icon name="pencil-outline" size={18} color="textMuted" />
        </Touchable>
      )}
      {!isStacked && (
        <Text variant="caption" color="textMuted" classes="shrink-0">
          {formatCount(hives.length, 'hive')}
        </Text>
      )}
    </View>
  );
}
