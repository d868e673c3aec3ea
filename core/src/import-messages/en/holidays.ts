/** Holidays. */
export const holidays = {
  faults: {},
  notes: {
    'holiday-removed': 'This becomes a working day.',
    'holidays-kept':
      'Left as stored, because the desk has since changed these holidays: {{holidays}}. [[overwrite]]',
    'unknown-offices': 'No employee is in these offices, so their holidays apply to nobody yet: {{offices}}.',
  },
  fields: {
    date: 'Date',
  },
  remedies: {},
  commandLineRemedies: {},
} as const;
