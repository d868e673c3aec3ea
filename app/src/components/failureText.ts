import { describeRefusal } from '@employee-records/core';
import { t } from 'i18next';
import type { Failure } from '../store/outside';
import { say } from '../strings';

export const failureText = (failure: Failure): string =>
  failure.kind === 'refused' ? describeRefusal(failure.refusal, say) : t(`failure.${failure.kind}`);
