/** Service books. */
export const book = {
  faults: {
    correction:
      'It looks like a correction: a stored entry has this section, title and from date, and differs in {{columns}}. [[overwrite]] To keep both, repeat the stored row.',
    'unclear-correction':
      'It looks like a correction, but several stored entries have this section, title and from date, and the import cannot tell which. Repeat those that stay. [[replace]]',
    'stored-undated':
      'This entry is already stored without dates, with "{{heading}}" as a detail, and would now be there twice. [[redate]]',
    'long-book': 'This service book would have {{count}} entries. The limit is {{limit}}.',
    'large-book': 'This service book would be larger than {{size}}, which is the limit. Shorten its details.',
  },
  notes: {
    'entries-kept':
      'Service-book rows left out, because an entry with their section, title and from date is already stored: {{count}}. If one is a correction: [[overwrite]]',
  },
  fields: {},
  remedies: {
    redate: 'Ask whoever runs the server to import this file.',
  },
  commandLineRemedies: {
    redate: 'Import the whole section with --replace to give it its dates.',
    replace: 'Or use --replace.',
  },
} as const;
