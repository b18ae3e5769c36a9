import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** The movement, in dp, that distinguishes a drag from a tap. */
const DRAG_THRESHOLD = 10;

/**
 * Returns view props that report the x position of a tap or a horizontal drag. A vertical drag
 * reports nothing and is left to the enclosing scroll view. The view's children need
 * `pointerEvents: 'none'`, because a touch position is relative to the touched view.
 */
export function useHorizontalGesture(
  onSelectPosition: (x: number) => void,
  { shouldBlockScrolling = false } = {},
): ViewProps {
  const gestureRef = useRef({ viewLeft: 0, startX: 0, startY: 0, direction: 'undecided' });

  function reportPosition({ nativeEvent }: GestureResponderEvent): void {
    onSelectPosition(nativeEvent.pageX - gestureRef.current.viewLeft);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
      gestureRef.current = {
        viewLeft: pageX - locationX,
        startX: pageX,
        startY: pageY,
        direction: 'undecided',
      };
      // True stops an Android scroll view from taking over a drag that drifts up or down.
      return shouldBlockScrolling;
    },
    onResponderMove: (event) => {
      const gesture = gestureRef.current;
      const distanceX = Math.abs(event.nativeEvent.pageX - gesture.startX);
      const distanceY = Math.abs(event.nativeEvent.pageY - gesture.startY);
      if (gesture.direction === 'undecided' && Math.max(distanceX, distanceY) > DRAG_THRESHOLD) {
        gesture.direction = distanceX > distanceY ? 'horizontal' : 'vertical';
      }
      if (gesture.direction === 'horizontal') reportPosition(event);
    },
    onResponderRelease: (event) => {
      if (gestureRef.current.direction !== 'vertical') reportPosition(event);
    },
    onResponderTerminationRequest: () => gestureRef.current.direction !== 'horizontal',
  };
}
