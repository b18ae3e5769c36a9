import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const VARIANT_CLASSES = {
  /** The graphic, the text and a check mark in a line. */
  row: 'min-h-16 flex-row items-center gap-2 px-3 py-2',
  /** The graphic above centred text, with a check mark in the corner. */
  card: 'items-center justify-center gap-1.5 px-2 py-3',
  /** A small card with no check mark. */
  tile: 'items-center justify-center gap-0.5 py-2',
  /** A tonal tile for use on a card or dialog. */
  chip: 'items-center justify-center px-1 py-1',
  /** A chip that holds a number. */
  figure: 'items-center justify-center py-1',
};

export type ChoiceVariant = keyof typeof VARIANT_CLASSES;

export interface ChoiceContent {
  label: string;
  hint?: string;
  graphic?: ReactNode;
}

interface ChoiceProps extends ChoiceContent {
  variant: ChoiceVariant;
  isSelected: boolean;
  isClearable: boolean;
  hasCheckMark: boolean;
  onPress: () => void;
  columnCount: number | undefined;
}

function getSizeStyle(columnCount: number | undefined): ViewStyle {
  if (columnCount === undefined) return { flexGrow: 1, maxWidth: '100%', paddingHorizontal: 7 };
  // With the gaps added, exactly `columnCount` options of this basis fit in a line. Five in a line
  // are slightly narrower than the usual minimum width on the smallest phones.
  return { flexGrow: 1, flexBasis: `${100 / (columnCount + 1)}%`, minWidth: 0 };
}

export function Choice({
  label,
  hint,
  graphic,
  variant,
  isSelected,
  isClearable,
  hasCheckMark,
  onPress,
  columnCount,
}: ChoiceProps): ReactNode {
  const { tw } = useTheme();
  const handlePress = useLatestCallback(onPress);
  const isRow = variant === 'row';
  const textClasses = isRow ? undefined : 'text-center';
  const isTonal = variant === 'chip' || variant === 'figure';
  const labelVariant = variant === 'figure' ? 'title' : 'label';
  const background = isTonal ? 'bg-surfaceRaised' : 'bg-surface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={hint ? `${label}, ${hint}` : label}
      accessibilityHint={isSelected && isClearable ? 'Clears this choice' : undefined}
      onPress={handlePress}
      style={{
        ...tw.style(
          'rounded-choice',
          VARIANT_CLASSES[variant],
          isRow && !graphic && 'pl-4',
          isSelected ? 'bg-surfaceSelected' : background,
        ),
        ...getSizeStyle(columnCount),
      }}
    >
      {/* The outline is a layer of its own, so that its thickness does not move the content. */}
      <View
        style={tw.style(
          'absolute inset-0 rounded-choice',
          isSelected ? 'border-2 border-primary' : !isTonal && 'border border-divider',
        )}
      />
      {graphic}
      <View style={isRow ? tw.style('flex-1', columnCount === 1 && 'pl-1') : tw`max-w-full`}>
        <Text
          variant={variant === 'tile' && graphic ? 'compactStrong' : labelVariant}
          classes={textClasses}
        >
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant={isTonal ? 'compact' : 'caption'} color="textMuted" classes={textClasses}>
            {hint}
          </Text>
        )}
      </View>
      {/* In a half-width row the mark takes no space, so that selecting does not rewrap the label. */}
      {isSelected && hasCheckMark && (
        <View
          style={
            isRow
              ? tw.style(columnCount !== 1 && 'absolute right-1.5')
              : tw`absolute right-2.5 top-2.5`
          }
        >
          <Icon name="check-circle" size={22} />
        </View>
      )}
    </Touchable>
  );
}
