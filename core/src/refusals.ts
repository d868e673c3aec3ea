import type { IsoDate } from './dates';
import type { Application, Brief } from './wire/replies';

/** Why one field is refused. */
export type FieldFault =
  | {
      code:
        | 'required'
        | 'not-valid'
        | 'unusable-character'
        | 'not-a-date'
        | 'ends-before-start'
        | 'half-day-not-allowed'
        | 'half-day-spans-dates'
        | 'unknown-leave-type'
        | 'only-holidays'
        | 'not-a-date-taken'
        | 'credit-differs'
        | 'credit-before-opening'
        | 'no-own-balance'
        | 'not-a-contact'
        | 'not-a-cost'
        | 'remarks-required'
        | 'one-credential'
        | 'wrong-password'
        | 'password-is-code'
        | 'password-unchanged'
        | 'passwords-differ';
    }
  | { code: 'too-short' | 'too-long'; limit: number }
  /** With `service`, the date is the applicant's first or last day of service. */
  | { code: 'too-early' | 'too-late'; date: IsoDate; service?: true };

export type FieldFaults = Record<string, FieldFault>;

/** Why a request is refused, with the values needed to say so in any language. */
export type Refusal =
  | {
      code:
        | 'malformed'
        | 'session-expired'
        | 'own-application'
        | 'not-allowed'
        | 'no-book-clerk'
        | 'no-service-record'
        | 'not-found'
        | 'entry-changed'
        | 'book-too-large'
        | 'too-large'
        | 'no-reporting-officer'
        | 'already-ended'
        | 'server-error'
        | 'unavailable';
    }
  | { code: 'bad-credentials'; expired?: true }
  | { code: 'changed'; current: Application | null }
  | { code: 'key-reused'; first: Application | null }
  | { code: 'invalid'; faults: FieldFaults }
  | { code: 'exceeds-maximum'; maximum: number }
  | {
      code: 'insufficient-balance';
      /** In days of the leave asked for. */
      available: number;
      year: number;
      /** The days of the balance behind those, where each day of leave takes several. */
      inBalance?: number;
      /** It is January to June that falls short, on which July's credit cannot be spent. */
      untilJune?: true;
    }
  | { code: 'overlap'; conflict: Brief }
  | { code: 'too-many' | 'too-many-queries'; limit: number }
  | { code: 'slow-down'; retryAfterSeconds: number };

export const REFUSAL_STATUS = {
  malformed: 400,
  'bad-credentials': 401,
  'session-expired': 401,
  'own-application': 403,
  'not-allowed': 403,
  'no-book-clerk': 403,
  'no-service-record': 404,
  'not-found': 404,
  changed: 409,
  'entry-changed': 409,
  'too-large': 413,
  'book-too-large': 422,
  invalid: 422,
  'exceeds-maximum': 422,
  'no-reporting-officer': 422,
  'insufficient-balance': 422,
  overlap: 422,
  'already-ended': 422,
  'key-reused': 422,
  'too-many': 422,
  'too-many-queries': 422,
  'slow-down': 429,
  'server-error': 500,
  unavailable: 503,
} as const satisfies Record<Refusal['code'], number>;

export const invalid = (field: string, fault: FieldFault): Refusal => ({
  code: 'invalid',
  faults: { [field]: fault },
});
