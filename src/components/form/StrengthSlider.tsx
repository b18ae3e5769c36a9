import { useRef, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { findNearestIndex } from '../../domain/chartGeometry';
import { NOT_SET, STRENGTH_UNIT } from '../../domain/labels';
import { NUMBER_RULES } from '../../domain/limits';
import { stepNumber } from '../../domain/numbers';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { useHorizontalGesture } from '../useHorizontalGesture';

const RULE = NUMBER_RULES.strength;
const SCORES = Array.from({ length: RULE.max - RULE.min + 1 }, (_, index) => RULE.min + index);
/** Half the track's height: the distance from each end to the first and last stop. */
const END_INSET = 32;

function getStopOffset(score: number): DimensionValue {
  return `${((score - RULE.min) / (RULE.max - RULE.min)) * 100}%`;
}

interface StrengthSliderProps {
  label: string;
  value: number | null;
  /** The value that a screen reader's first adjustment sets. */
  initialValue: number;
  onChange: (value: number) => void;
}

export function StrengthSlider({
  label,
  value,
  initialValue,
  onChange,
}: StrengthSliderProps): ReactNode {
  const { tw, isStacked } = useTheme();
  const widthRef = useRef(0);
  const gestureProps = useHorizontalGesture(
    (x) => {
      const score =
        RULE.min +
        findNearestIndex(x, SCORES.length, {
          left: END_INSET,
          right: widthRef.current - END_INSET,
        });
      if (score !== value) onChange(score);
    },
    { shouldBlockScrolling: true },
  );
  // The thumb would half cover the stops beside it.
  const visibleScores = SCORES.filter((score) => value === null || Math.abs(score - value) > 1);
  return (
    <View
      accessible
      // iOS gives `role="slider"` no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={RULE.min}
      aria-valuemax={RULE.max}
      aria-valuenow={value ?? RULE.min}
      aria-valuetext={value === null ? NOT_SET : `${value} ${STRENGTH_UNIT}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onChange(
          value === null
            ? initialValue
            : stepNumber(value, actionName === 'increment' ? 1 : -1, RULE),
        )
      }
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      style={tw`h-16 rounded-full bg-surfaceRaised`}
      {...gestureProps}
    >
      <View style={{ flex: 1, marginHorizontal: END_INSET, pointerEvents: 'none' }}>
        {value !== null && (
          <View style={[tw`absolute h-16`, { width: getStopOffset(value) }]}>
            <View
              style={[
                tw`absolute h-16 rounded-full bg-strengthAccent`,
                { left: -END_INSET, right: -END_INSET },
              ]}
            />
          </View>
        )}
        {visibleScores.map((score) => (
          <View
            key={score}
            style={[
              tw`absolute -ml-4 h-16 w-8 items-center justify-center`,
              { left: getStopOffset(score) },
            ]}
          >
            {/* Numbers let the first tap land on the intended score. */}
            {value === null && !isStacked ? (
              <Text variant="captionStrong" color="textMuted">
                {score}
              </Text>
            ) : (
              <View
                style={tw.style(
                  'h-1.5 w-1.5 rounded-full',
                  value !== null && score < value ? 'bg-onPrimary' : 'bg-outline',
                )}
              />
            )}
          </View>
        ))}
        {value !== null && (
          <View
            style={[
              tw`absolute top-1 -ml-7 h-touch w-touch items-center justify-center rounded-full bg-primary`,
              { left: getStopOffset(value) },
            ]}
          >
            <Text variant="title" color="onPrimary">
              {value}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}
