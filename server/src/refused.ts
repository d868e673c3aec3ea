import { describeRefusal, inEnglish, type Refusal } from '@employee-records/core';

/** Carries a refusal out of the work in hand, which it rolls back. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(describeRefusal(refusal, inEnglish));
  }
}
