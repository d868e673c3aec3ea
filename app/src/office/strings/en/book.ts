export const book = {
  books: {
    title: 'Service books',
    help: 'Leave and tours that are over go into each person’s Leave history and Tour history. Nothing is entered twice.',
    full: 'Not entered, because the service book is full: {{tooLarge}}.',
    enter: 'Enter finished leave and tours',
    promise:
      'Entries to add: {{added}}. To put right after a correction: {{changed}}. Already there: {{unchanged}}.',
    done: 'Entries added: {{added}}. Put right: {{changed}}.',
  },
} as const;
