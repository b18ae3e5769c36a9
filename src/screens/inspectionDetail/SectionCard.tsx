import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DetailSection } from './detailSections';
import { CARD_CLASSES } from '../../components/Card';
import { DetailList, formatSpokenDetails } from '../../components/DetailList';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeProvider';

interface SectionCardProps {
  section: DetailSection;
  /** Absent when the record is read-only. */
  onEdit?: () => void;
}

export function SectionCard({
  section: { title, icon, topic, details, text },
  onEdit,
}: SectionCardProps): ReactNode {
  const { tw } = useTheme();
  const style = tw.style(CARD_CLASSES, 'gap-2 p-4');
  const content = (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon name={icon} size={20} color={topic} />
        <Text variant="label" color={topic} classes="flex-1">
          {title}
        </Text>
        {onEdit && <Icon name="chevron-right" size={20} color="textMuted" />}
      </View>
      <DetailList details={details} />
      {text !== undefined && <Text variant="body">{text}</Text>}
    </>
  );
  if (!onEdit)
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  return (
    <Touchable
      label={`${title}, ${text ?? formatSpokenDetails(details)}`}
      accessibilityHint="Edits this section"
      onPress={() => onEdit()}
      style={style}
    >
      {content}
    </Touchable>
  );
}
