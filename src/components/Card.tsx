import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

export const CARD_CLASSES = 'rounded-card border border-divider bg-surface';

export const DIALOG_CARD_CLASSES = `${CARD_CLASSES} w-full max-w-dialog shrink self-center overflow-hidden`;

export function Card({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return <View style={tw.style(CARD_CLASSES, 'gap-3 p-4')}>{children}</View>;
}

export function Divider(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-divider`} />;
}

/** A card of rows with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw.style(CARD_CLASSES, 'px-4')}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
