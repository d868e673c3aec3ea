/** Credits. */
export const credits = {
  faults: {
    'credit-differs':
      'This credit is already recorded, with {{days}} as its days. To change it, withdraw it at the desk and enter it again there.',
    'credit-was-withdrawn':
      'This credit was withdrawn, and a file cannot enter it again. Do that at the desk, under Credit.',
    'credit-before-stated':
      'The opening of {{year}} is stated, so a credit dated before it would never reach that year. Date it in {{year}} or later.',
    'credit-held':
      'The opening balance of {{employee}}, {{type}}, is as on {{asOn}}, so it already holds what was credited before that day. If it does not: [[overwrite]]',
    'order-on-other-date':
      '{{employee}} already has this order, dated {{date}}. If this is a further credit and not the same one: [[overwrite]]',
  },
  notes: {
    'like-credits':
      'These people already have a credit of the same type, date and days under another order number, and get both: {{people}}.',
    'withdrawn-credits': 'These credits were withdrawn at the desk, and stay withdrawn: {{people}}.',
    'own-deduction':
      'This deducts from most of those whom you credited along with yourself, so it also takes {{days}} from your own {{type}}.',
  },
  fields: {},
  remedies: {},
  commandLineRemedies: {},
} as const;
