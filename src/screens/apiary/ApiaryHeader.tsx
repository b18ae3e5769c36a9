import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { FadeIn } from '../../components/FadeIn';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Overlay } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { TOPIC_ICONS } from '../../components/topicIcons';
import { useToday } from '../../context/TodayProvider';
import { formatDate } from '../../domain/formatting';
import { ACTION_LABELS, SCREEN_TITLES } from '../../domain/labels';
import type { AppNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';

export function ApiaryHeader({ hasBackButton }: { hasBackButton: boolean }): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation<AppNavigation>();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openRoute(routeName: 'ArchivedHives' | 'Settings'): void {
    setIsMenuOpen(false);
    navigation.navigate(routeName);
  }

  return (
    <View style={tw`flex-row items-center gap-3 px-4 pb-3`}>
      {hasBackButton && (
        <IconButton
          isFilled
          icon="arrow-left"
          label={ACTION_LABELS.goBack}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={tw`flex-1`}>
        <Text variant="caption" color="textMuted">
          {formatDate(today, today, 'long')}
        </Text>
        <Text role="heading" variant="screenTitle">
          Apiary
        </Text>
      </View>
      <IconButton isFilled icon="dots-vertical" label="Menu" onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <Overlay label="Menu" onDismiss={() => setIsMenuOpen(false)}>
          <View style={tw`mt-15 w-full max-w-152 items-end self-center`}>
            <FadeIn style={tw`w-72 max-w-full`}>
              <RowGroup>
                <ListRow
                  icon={TOPIC_ICONS.archive}
                  title={SCREEN_TITLES.archivedHives}
                  onPress={() => openRoute('ArchivedHives')}
                />
                <ListRow
                  icon="cog-outline"
                  title={SCREEN_TITLES.settings}
                  onPress={() => openRoute('Settings')}
                />
              </RowGroup>
            </FadeIn>
          </View>
        </Overlay>
      )}
    </View>
  );
}
