import { useEffect, useEffectEvent, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface Countdown {
  /** Null while the countdown is not running. */
  remainingSeconds: number | null;
  start(seconds: number): void;
  cancel(): void;
}

/** Counts down once a second. Leaving the screen, which stops the camera, cancels it. */
export function useCountdown(onFinish: () => void): Countdown {
  const navigation = useAppNavigation();
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => navigation.addListener('blur', () => setRemainingSeconds(null)), [navigation]);

  useEffect(() => {
    if (remainingSeconds === null) return undefined;
    const timeout = setTimeout(() => {
      setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null);
      if (remainingSeconds === 1) finishCountdown();
    }, 1_000);
    return () => clearTimeout(timeout);
  }, [remainingSeconds]);

  return { remainingSeconds, start: setRemainingSeconds, cancel: () => setRemainingSeconds(null) };
}
