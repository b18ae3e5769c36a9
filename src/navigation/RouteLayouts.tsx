import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ModalRouteContext } from '../components/Overlay';
import { useTheme } from '../theme/ThemeProvider';

interface LayoutProps {
  children: ReactNode;
}

/** A route under a transparent dialog stays mounted, where a screen reader could reach it. */
function RouteLayout({ isDialog, children }: LayoutProps & { isDialog?: boolean }): ReactNode {
  const { tw } = useTheme();
  const isCovered = !useIsFocused();
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      style={tw.style('flex-1', isDialog && isCovered && 'opacity-0')}
    >
      {children}
    </View>
  );
}

export function renderScreenLayout({ children }: LayoutProps): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}

export function renderDialogLayout({ children }: LayoutProps): ReactElement {
  return (
    <RouteLayout isDialog>
      <ModalRouteContext value>{children}</ModalRouteContext>
    </RouteLayout>
  );
}
