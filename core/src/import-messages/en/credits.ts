/** Credits. */
export const credits = {
  faults: {
    'credit-differs':
      'This credit is already recorded, with {{days}} as its days. Credits are never changed: enter the difference under another order number.',
    'credit-before-stated':
      'The opening of {{year}} is stated, so a credit dated before it would never reach that year. Date it in {{year}} or later.',
  },
  notes: {
    'like-credits':
      'These people already have a credit of the same type, date and days under another order number, and get both: {{people}}.',
  },
  fields: {},
  remedies: {},
  commandLineRemedies: {},
} as const;
