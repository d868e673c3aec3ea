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
  },
  notes: {
    'future-openings':
      'Nothing will be brought forward on top of the openings stated for {{balances}}. To add days to what is carried, use Credits.',
    'credits-on-top': 'Credits of the same year count on top of these stated openings: {{balances}}.',
  },
  fields: {
    opening: 'Opening',
    available: 'Available',
  },
  remedies: {},
  commandLineRemedies: {},
} as const;
