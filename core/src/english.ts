/** The sentences that the server and the app share. The app's other languages translate these keys. */
export const english = {
  malformed: 'The request could not be read.',
  'bad-credentials': 'The employee code, password or one-time code is not right.',
  'code-expired': 'This one-time code has expired. Ask your office for a new one.',
  'session-expired': 'Your session has ended. Sign in again.',
  'own-application': 'You cannot decide your own application.',
  'no-service-record': 'Your service record is not yet available.',
  'not-found': 'This record was not found.',
  changed: 'This application has changed',
  'entry-changed': 'This entry has changed since you opened it. Look at it again.',
  'book-too-large': 'Your service book is too large to show. Ask your office to check it.',
  'too-large': 'The request is too large.',
  'exceeds-maximum': 'This type of leave allows at most {{count}} days in one application.',
  'exceeds-maximum_one': 'This type of leave allows at most {{count}} day in one application.',
  'no-reporting-officer': 'No reporting officer assigned.',
  'insufficient-balance': 'Insufficient balance: {{count}} days available.',
  'insufficient-balance_one': 'Insufficient balance: {{count}} day available.',
  overlap: 'These dates overlap your {{status}} {{kind}} ({{label}}, {{dates}}).',
  'already-ended': 'The last day has passed, so this can no longer be cancelled.',
  'key-reused': 'This request key was already used for something else.',
  'slow-down': 'Too many tries. Wait {{count}} seconds, then try again.',
  'slow-down_one': 'Too many tries. Wait {{count}} second, then try again.',
  'too-many': 'You have sent {{limit}} applications this year, which is the most allowed. Ask your office.',
  'too-many-queries':
    'You already have {{limit}} reports waiting. Wait for an answer before you send another.',
  'no-book-clerk': 'No clerk keeps your service book in this app. Tell your office about the mistake.',
  'not-allowed': 'Only an office clerk can do this.',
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
  'only-holidays': 'These dates are all Sundays or holidays, so they need no leave.',
  'not-a-date-taken': 'Choose one of the dates that this application still covers.',
  'credit-differs': 'This order number and date already hold a different number of days.',
  'credit-before-opening': 'A later year already has a stated opening. Date the credit in that year.',
  'no-own-balance': 'This type of leave has no balance of its own.',
  'not-a-contact': 'Give a phone number of 6 to 15 digits.',
  'not-a-cost': 'Give whole rupees, from 0 to 1,00,00,000.',
  'remarks-required': 'Say why you are rejecting this application.',
  'one-credential': 'Give either a password or a one-time code.',
  'wrong-password': 'This is not your current password.',
  'password-is-code': 'The password cannot be your employee code.',
  'password-unchanged': 'This is already your password. Choose a different one.',
  'passwords-differ': 'The two passwords are not the same.',
  'too-short': 'Use at least {{limit}} characters.',
  'too-long': 'Use at most {{limit}} characters.',
  'too-early': 'The first day cannot be earlier than {{date}}.',
  'too-late': 'The last day cannot be later than {{date}}.',
  'before-service': 'The first day cannot be earlier than {{date}}, the first day of service.',
  'after-service': 'The last day cannot be later than {{date}}, the last day of service.',

  leave: 'leave',
  tour: 'tour',
  pending: 'pending',
  approved: 'approved',
  rejected: 'rejected',
  cancelled: 'cancelled',
} as const;

export type SentenceKey = keyof typeof english;

/** Gives the sentence for a key in some language, with its values filled in. */
export type Say = (key: SentenceKey, values?: Record<string, unknown>) => string;

export const sayInEnglish: Say = (key, values = {}) => {
  const singular = values.count === 1 ? (english as Record<string, string>)[`${key}_one`] : undefined;
  return (singular ?? english[key]).replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
};
