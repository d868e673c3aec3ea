import { useSyncExternalStore } from 'react';

interface Toast {
  /** A function is put into words as it is drawn, and so follows a change of language. */
  text: string | (() => string);
  detail?: () => string;
  /** For news that must not be missed: it stays until it is tapped or closed. Any other goes by itself. */
  stays?: boolean;
  onPress?: () => void;
  /** Names what the message is about, so that it can be withdrawn once that has moved on. */
  about?: string;
}

let shown: Toast | undefined;
let carried = false;
const listeners = new Set<() => void>();

function show(toast: Toast | undefined) {
  shown = toast;
  carried = false;
  for (const listener of listeners) listener();
}

export const showToast = (text: Toast['text'], options?: Omit<Toast, 'text'>): void =>
  show({ text, ...options });

export const hasToast = (): boolean => shown !== undefined;

export const hideToast = (): void => show(undefined);

export function withdrawToast(hasMovedOn: (about: string) => boolean): void {
  if (shown?.about && hasMovedOn(shown.about)) hideToast();
}

/** A message follows the person to one more screen, since a write often closes its own. */
export function carryToastToNextScreen(): void {
  if (carried && !shown?.stays) hideToast();
  else carried = true;
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useToast = () => useSyncExternalStore(subscribe, () => shown);
