import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppState } from './useEngine';

/** A rise this small is a few live steps, and shows at once. */
const SMALLEST_COUNTED_RISE = 6;

/** A figure that runs up to `target`. A rise that comes while nobody is looking waits for them. */
export function useCountUp(target: number, { from = target, duration = 600 } = {}) {
  const isStill = useReducedMotion() || duration === 0;
  const [shown, setShown] = useState(from);
  const [lastTarget, setLastTarget] = useState(target);
  if (target !== lastTarget) {
    setLastTarget(target);
    if (target - shown < SMALLEST_COUNTED_RISE) setShown(target);
  }
  // A last frame of the old run can land after the target has fallen, as it does at midnight.
  if (shown > target || (isStill && shown < target)) setShown(target);

  const latest = useRef(shown);
  useEffect(() => {
    latest.current = shown;
  });

  const isCounting = useAppState(({ inForeground }) => inForeground && shown < target);
  useEffect(() => {
    if (!isCounting) return;
    const start = latest.current;
    let startedAt: number | undefined;
    let frame = requestAnimationFrame(function draw(now) {
      startedAt ??= now;
      const left = Math.max(0, 1 - (now - startedAt) / duration);
      setShown(Math.round(target - (target - start) * left ** 2));
      if (left > 0) frame = requestAnimationFrame(draw);
    });
    return () => cancelAnimationFrame(frame);
  }, [target, duration, isCounting]);

  return shown;
}
