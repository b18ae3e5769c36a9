import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandComb } from '../../components/illustrations/BrandComb';
import { useTheme } from '../../theme/ThemeProvider';

/** At launch the splash screen covers this. It is seen after Retry. */
export function StartupLoadingScreen(): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening your logbook"
      style={tw`flex-1 items-center justify-center bg-background`}
    >
      <BrandComb />
    </View>
  );
}
