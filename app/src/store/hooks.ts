import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, State } from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<State>();

export const useOnline = () => useAppSelector((state) => state.network.online);
export const useToday = () => useAppSelector((state) => state.sync.today);

export function useInForeground(): boolean {
  const [inForeground, setInForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setInForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return inForeground;
}

/** For asking, after a wait, whether the screen or dialog that began it is still there. */
export function useIsOpen(): () => boolean {
  const open = useRef(false);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  return () => open.current;
}
