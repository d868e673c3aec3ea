import { t } from 'i18next';
import type { Failure } from '../services/failure';
import { refusalText } from '../strings/format';

export const failureText = (failure: Failure): string =>
  failure.kind === 'refused' ? refusalText(failure.refusal) : t(`failure.${failure.kind}`);
