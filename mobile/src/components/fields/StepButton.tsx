import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { createStyleHook, radius, sizes } from '@/theme';

import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
  /** The field's label. */
  label: string;
  direction: 1 | -1;
  onStep: (direction: 1 | -1) => void;
  disabled?: boolean;
  variant?: 'tinted' | 'plain';
}

/** A − or + button that repeats while it is held. */
export function StepButton({
  label,
  direction,
  onStep,
  disabled = false,
  variant = 'tinted',
}: StepButtonProps): ReactElement {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(() => onStep(direction));
  const isRepeating = isHeld && !disabled;

  useEffect(() => {
    if (!isRepeating) return undefined;
    repeatStep();
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <Touchable
      aria-label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label}`}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => onStep(direction)}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={variant === 'tinted' && styles.tinted}
    >
      <Icon name={direction > 0 ? 'add' : 'remove'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tinted: {
    alignSelf: 'stretch',
    width: '16%',
    maxWidth: sizes.control,
    borderRadius: radius.control,
    backgroundColor: colors.actionTint,
  },
}));
