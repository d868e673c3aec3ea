import type { Alert, AlertTarget } from './alerts';
import { hideToast, showToast, withdrawToast } from './toast';

let onTap: ((target: AlertTarget) => void) | undefined;

/** Alerts appear inside the page, which needs no permission. */
export const prepareAlerts = (): Promise<void> => Promise.resolve();

export async function raiseAlert({ title, body, target }: Alert): Promise<void> {
  showToast(title, {
    detail: body,
    stays: true,
    about: `alert/${target.id}`,
    onPress: () => onTap?.(target),
  });
}

export const withdrawAlert = async (id: string): Promise<void> =>
  withdrawToast((about) => about === `alert/${id}`);

export const clearAlerts = async (): Promise<void> => hideToast();

export function watchAlertTaps(open: (target: AlertTarget) => void): () => void {
  onTap = open;
  return () => (onTap = undefined);
}
