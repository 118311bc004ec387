import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const TYPING_TIMEOUT_MS = 1200;

/** Whether `value` changed in the last `TYPING_TIMEOUT_MS`, so that unfinished text need not be judged. */
export function useIsTyping(value: unknown): boolean {
  const { clock } = useServices();
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => clock.scheduleTimeout(() => setSettledValue(value), TYPING_TIMEOUT_MS), [clock, value]);
  return value !== settledValue;
}
