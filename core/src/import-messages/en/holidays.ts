/** Holidays. */
export const holidays = {
  faults: {},
  notes: {
    'unknown-offices': 'No employee is in these offices, so their holidays apply to nobody yet: {{offices}}.',
  },
  fields: {
    date: 'Date',
  },
  remedies: {},
  commandLineRemedies: {},
} as const;
