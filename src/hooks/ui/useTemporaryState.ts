import { type SetStateAction, useCallback, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

/** State that returns to `initialValue` `durationMs` after its last change. */
export function useTemporaryState<Value>(
  initialValue: Value,
  durationMs: number,
): [Value, (action: SetStateAction<Value>) => void] {
  const [value, setValue] = useState(initialValue);
  const scheduleReset = useDebouncedCallback(
    () => setValue(initialValue),
    durationMs,
  );
  const setTemporaryValue = useCallback(
    (action: SetStateAction<Value>) => {
      setValue(action);
      scheduleReset();
    },
    [scheduleReset],
  );
  return [value, setTemporaryValue];
}
