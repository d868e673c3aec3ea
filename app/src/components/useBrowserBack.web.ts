import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** One for each open dialog, the topmost first. It gives false if it leaves the step to the navigator. */
const handlers: (() => boolean)[] = [];

// Added as the app loads, and so heard before the navigator's own listener. The step back is undone, rather than
// paid for with an extra entry in the history, whose removal would race with a dialog that also changes screen.
addEventListener('popstate', (event) => {
  if (!handlers.some((handle) => handle())) return;
  event.stopImmediatePropagation();
  history.forward();
});

/** Makes the browser's Back close a dialog, and leave the screen under it as it is. */
export function useBrowserBack(onBack: () => void): void {
  const navigation = use(NavigationContext);
  const handle = useEffectEvent((openedAt: string) => {
    // The app itself has just left this screen, or this is the step that undoes Back.
    if (navigation?.isFocused() === false || history.state?.id === openedAt) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    const openedAt = history.state?.id;
    const handler = () => handle(openedAt);
    handlers.unshift(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, []);
}
