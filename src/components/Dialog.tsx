import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DIALOG_CARD_CLASSES } from './Card';
import { FadeIn } from './FadeIn';
import { IconBadge, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import type { Topic } from '../theme/palette';
import { useTheme } from '../theme/ThemeProvider';

interface DialogProps {
  icon?: IconName;
  topic?: Topic;
  title: string;
  message?: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A question with buttons. A dialog with a text field is a `FormDialog`. */
export function Dialog({
  icon,
  topic,
  title,
  message,
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <FadeIn style={tw.style(DIALOG_CARD_CLASSES, 'my-auto')}>
        <ScrollView
          style={tw`grow-0`}
          contentContainerStyle={tw`gap-2 p-5`}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          <View style={tw`gap-3 pb-3`}>
            {icon && <IconBadge name={icon} topic={topic} />}
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {message ? (
              <Text variant="body" color="textMuted">
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
      </FadeIn>
    </Overlay>
  );
}
