import { useEffect, useEffectEvent, useState } from 'react';
import { useAppDispatch } from './hooks';
import type { Thunk } from './types';

/**
 * Refreshes when a screen opens or `subject` changes, and is true once that has ended. It waits until the
 * cached copy is on screen, because starting a fetch redraws every screen that shows the same data.
 */
export function useFreshOnOpening(refresh: Thunk<Promise<void>>, subject = ''): boolean {
  const dispatch = useAppDispatch();
  const [refreshed, setRefreshed] = useState<string>();
  const start = useEffectEvent(() => dispatch(refresh));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => void start().then(() => setRefreshed(subject)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [subject]);
  return refreshed === subject;
}
