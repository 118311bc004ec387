import { useRef, useState } from 'react';

import { useDialog } from './useDialog';

export type Action<Parameters extends unknown[] = []> = (...parameters: Parameters) => unknown;

let isFirstActionRun = false;

/** False until the user's first press, before which there is no double tap to guard against. */
export function hasRunAction(): boolean {
  return isFirstActionRun;
}

/** Wraps a handler that may be asynchronous: calls are ignored while one is pending, and a failure is shown. */
export function useAction<Parameters extends unknown[]>(
  action: Action<Parameters> | undefined,
): { runAction: (...parameters: Parameters) => void; isPending: boolean } {
  const { showError } = useDialog();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...parameters: Parameters): void {
    if (isPendingRef.current) return;
    isFirstActionRun = true;
    const result = action?.(...parameters);
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.catch(showError).finally(() => setPending(false));
  }

  return { runAction, isPending };
}
