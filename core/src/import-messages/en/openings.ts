/** Opening balances. */
export const openings = {
  faults: {
    'lower-opening':
      'It is lower than the stored opening of {{stored}} ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
    'below-brought-forward':
      'The year already brings forward {{brought}} ({{employee}}, {{type}} {{year}}), and a stated opening takes the place of that: available would go from {{before}} to {{after}}. To add days, use Credits. If this is the whole entitlement: [[overwrite]]',
    'raises-lowered-opening':
      'This opening was last lowered, from {{earlier}} ({{employee}}, {{type}} {{year}}), so this may be an old file: available would go from {{before}} to {{after}}. [[overwrite]]',
    'removes-opening':
      'This removes the stated opening of {{stored}} ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
    'rollover-below-zero':
      'This moves days to the next year that are already spent: {{employee}}, {{type}} {{year}} would be left with {{after}}. Leave both openings alone, and let carries_forward on the leave type move the days.',
    'rollover-while-pending':
      'This moves days to the next year while {{pending}} are pending ({{employee}}, {{type}} {{year}}), and a rejection would strand those. Leave both openings alone, and let carries_forward on the leave type move the days.',
    'leaves-fewer-days':
      'This leaves fewer days ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
    'deduction-below-zero':
      'This deducts more than is left ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
    'as-on-other-year':
      'An opening for {{year}} must be as on a day of {{year}}. For a figure at the end of the year before, give 1 January {{year}}.',
  },
  notes: {
    'pending-on-top':
      'Leave of an earlier year is still pending, and is held on top of these stated openings until it is decided: {{balances}}. State each figure without it.',
    'takes-days': 'Days taken away: {{days}}.',
    overdraws: 'The balance goes below zero, by {{days}}.',
    'lapses-mid-year': 'Days above the limit that lapse on 30 June: {{days}}.',
    'future-openings':
      'Nothing will be brought forward on top of the openings stated for {{balances}}. To add days to what is carried, use Credits.',
    'credits-on-top': 'Credits of the same year count on top of these stated openings: {{balances}}.',
  },
  fields: {
    opening: 'Opening',
    as_on: 'As on',
    credit: 'Credit',
    available: 'Available',
  },
  remedies: {},
  commandLineRemedies: {},
} as const;
