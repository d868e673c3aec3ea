/** Service books. */
export const book = {
  faults: {
    correction:
      'It looks like a correction: a stored entry has this section, title and from date, and differs in {{columns}}. [[overwrite]] [[addEntries]]',
    'unclear-correction':
      'It looks like a correction, but several stored entries have this section, title and from date, and the import cannot tell which. Repeat those that stay. [[replace]] [[addEntries]]',
    'entry-questions':
      'Service-book rows that are like a stored entry: {{count}}. Say whether each is a correction or another entry.',
    'starts-after-end':
      'The stored entry that this row corrects ends before this date. Give its end date too.',
    'needs-books':
      'Only a clerk who keeps the service books can upload their rows, except for finished leave and tours. Ask whoever runs the server.',
    'stored-undated':
      'This entry is already stored without dates, with "{{heading}}" as a detail, and would now be there twice. [[redate]]',
    'long-book': 'This service book would have {{count}} entries. The limit is {{limit}}.',
    'large-book': 'This service book would be larger than {{size}}, which is the limit. Shorten its details.',
  },
  notes: {
    'superseded-entries':
      'These service-book rows change nothing, because a clerk has since corrected or struck out what they say: {{rows}}.',
    'alike-entries':
      'These service-book rows are added, though each has the order number and the title or date of a stored entry: {{rows}}. If one was a correction, have the older entry struck out.',
    'finished-left-out':
      'Rows of leave or tours that are not entered: {{count}}. Each is not over, is of a kind or date that stays out of the book, was struck out, or is there in the office’s own words.',
    'entries-corrected':
      'Service-book entries corrected: {{count}}. What they said stays in the book’s history.',
    'entries-removed': 'Service-book entries removed: {{count}}. What they said stays in the book’s history.',
  },
  fields: { entries: 'Service-book entries' },
  remedies: {
    redate: 'Ask whoever runs the server to import this file.',
  },
  commandLineRemedies: {
    redate: 'Import the whole section with --replace to give it its dates.',
    replace: 'Or use --replace.',
    addEntries: 'If it is another entry, add --add-entries.',
  },
} as const;
