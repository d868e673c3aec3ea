/** The sentences that the server and the app share. The app's other languages translate these keys. */
export const english = {
  malformed: 'The request could not be read.',
  'bad-credentials': 'The employee code, password or one-time code is not right.',
  'session-expired': 'Your session has ended. Sign in again.',
  'own-application': 'You cannot decide your own application.',
  'no-service-record': 'Your service record is not yet available.',
  'not-found': 'This record was not found.',
  changed: 'This application has changed',
  'too-large': 'The request is too large.',
  'exceeds-maximum': 'This type of leave allows at most {{maximum}} days in one application.',
  'no-reporting-officer': 'No reporting officer assigned.',
  'insufficient-balance': 'Insufficient balance: {{available}} days available.',
  overlap: 'These dates overlap your {{status}} {{kind}} ({{label}}, {{dates}}).',
  'already-ended': 'The last day has passed, so this can no longer be cancelled.',
  'key-reused': 'This request key was already used for something else.',
  'slow-down': 'Too many tries. Wait {{retryAfterSeconds}} seconds, then try again.',
  'server-error': 'The server had a problem. Try again.',
  unavailable: 'The service is not available just now. Try again shortly.',

  required: 'This is required.',
  'not-valid': 'This value is not valid.',
  'unusable-character': 'This has a character that cannot be saved. Type it again.',
  'not-a-date': 'Give a real date, as YYYY-MM-DD.',
  'ends-before-start': 'The last day must be on or after the first day.',
  'half-day-not-allowed': 'This type of leave cannot be taken as a half day.',
  'half-day-spans-dates': 'A half day must be on a single date.',
  'unknown-leave-type': 'There is no such type of leave.',
  'not-a-contact': 'Give a phone number of 6 to 15 digits.',
  'not-a-cost': 'Give whole rupees, from 0 to 1,00,00,000.',
  'remarks-required': 'Say why you are rejecting this application.',
  'one-credential': 'Give either a password or a one-time code.',
  'wrong-password': 'This is not your current password.',
  'password-is-code': 'The password cannot be your employee code.',
  'passwords-differ': 'The two passwords are not the same.',
  'too-short': 'Use at least {{limit}} characters.',
  'too-long': 'Use at most {{limit}} characters.',
  'too-early': 'The first day cannot be earlier than {{date}}.',
  'too-late': 'The last day cannot be later than {{date}}.',

  leave: 'leave',
  tour: 'tour',
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
  cancelled: 'cancelled',

  months: 'Jan,Feb,Mar,Apr,May,Jun,Jul,Aug,Sep,Oct,Nov,Dec',
} as const;

export type SentenceKey = keyof typeof english;

/** Gives the sentence for a key in some language, with its values filled in. */
export type Say = (key: SentenceKey, values?: Record<string, unknown>) => string;

export const sayInEnglish: Say = (key, values = {}) =>
  english[key].replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
