import { useEffect, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { IconButton } from '../IconButton';

const REPEAT_INTERVAL_MS = 140;

interface StepButtonProps {
  fieldLabel: string;
  direction: 1 | -1;
  onStep: (direction: 1 | -1) => void;
}

/** A minus or plus button that repeats while it is held. */
export function StepButton({ fieldLabel, direction, onStep }: StepButtonProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const applyStep = useLatestCallback(() => onStep(direction));
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(applyStep, REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [applyStep, isHeld]);
  return (
    <IconButton
      isFilled
      icon={direction === 1 ? 'plus' : 'minus'}
      label={`${direction === 1 ? 'Increase' : 'Decrease'} ${fieldLabel}`}
      onPress={applyStep}
      onLongPress={() => {
        applyStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    />
  );
}
