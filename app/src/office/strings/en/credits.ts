export const credits = {
  credit: {
    help: 'Give everyone, or one designation, the days of one order. You will see a preview first.',
    helpOne: 'Credit or deduct days for this person alone. You will see a preview first.',
    days: 'Days (with a minus to deduct)',
    note: 'Note (optional)',
    add: {
      promise: '{{people}} will get {{days}} of {{type}}, dated {{date}}, under order {{order}}.',
      done: '{{people}} got {{days}} of {{type}}.',
    },
    deduct: {
      promise: '{{people}} will lose {{days}} of {{type}}, dated {{date}}, under order {{order}}.',
      done: '{{people}} lost {{days}} of {{type}}.',
    },
    blocked: 'People for whom this is so: {{n}}. Up to ten are named here.',
    nothing: 'There is nothing to add.',
    unchanged: 'Already entered under this order, and not entered again: {{n}}.',
    similar:
      'This half-year already has an entry of {{days}} for {{people}}, under order {{order}} of {{date}}. Check that yours is not the same one.',
  },
} as const;
