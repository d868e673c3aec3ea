import { useAppSelector } from '../hooks';
import type { FormValues } from './slice';

export { drafts, type FormValues } from './slice';

export const useDraft = (slot: string): FormValues | undefined =>
  useAppSelector((state) => state.drafts.forms[slot]);
