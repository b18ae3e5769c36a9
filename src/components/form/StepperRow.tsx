import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { FieldError } from './Field';
import { Stepper, type NumberFieldProps } from './Stepper';

/** A labelled stepper in one line, for use in a `RowGroup`. */
export function StepperRow(props: NumberFieldProps & { unit?: string }): ReactNode {
  const { tw, isNarrow } = useTheme();
  const { label, error } = props;
  return (
    <View style={tw.style('gap-1 py-2', error !== undefined && 'pb-3')}>
      <View style={isNarrow ? tw`gap-1 py-1` : tw`flex-row items-center gap-1`}>
        <Text variant="label" classes={isNarrow ? undefined : 'flex-1'}>
          {label}
        </Text>
        <View style={!isNarrow && tw`-mr-1.5 w-[65%] max-w-60`}>
          <Stepper {...props} size="headline" />
        </View>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
