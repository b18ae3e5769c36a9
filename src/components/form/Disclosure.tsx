import { use, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../Icon';
import { ScrollTargetContext } from '../ScrollBody';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DisclosureProps {
  label: string;
  /** The hidden values, shown while collapsed. */
  summary: string;
  /** Keeps the fields open, so that no error is hidden. */
  hasError: boolean;
  children: ReactNode;
}

/** Scrolls itself into view once, because it usually opens below the visible area. */
function DisclosureContent({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const scrollTargets = use(ScrollTargetContext);
  const viewRef = useRef<View>(null);
  const hasScrolledRef = useRef(false);

  function handleLayout(): void {
    if (!hasScrolledRef.current) scrollTargets?.scrollIntoView(viewRef.current);
    hasScrolledRef.current = true;
  }

  return (
    <View ref={viewRef} onLayout={handleLayout} style={tw`gap-3`}>
      {children}
    </View>
  );
}

export function Disclosure({ label, summary, hasError, children }: DisclosureProps): ReactNode {
  const { tw } = useTheme();
  const [isToggledOpen, setIsToggledOpen] = useState(false);
  const isOpen = isToggledOpen || hasError;
  return (
    <>
      <Touchable
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsToggledOpen(hasError || !isOpen)}
        style={tw`flex-row items-center gap-3 px-1`}
      >
        <View style={tw`flex-1`}>
          <Text variant="label">{label}</Text>
          {!isOpen && summary !== '' && (
            <Text variant="caption" color="textMuted">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && <DisclosureContent>{children}</DisclosureContent>}
    </>
  );
}
