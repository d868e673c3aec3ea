export const leave = {
  paperLeave: {
    available: '{{type}} {{year}}, available',
    maximumPassed: 'This is more than the {{days}} that this type allows at a time. Check the order.',
    shortened: 'Shortened: {{taken}} of {{days}}',
    overlap: 'This person already has {{what}} on these dates ({{dates}}).',
  },
  record: {
    title: 'Record paper leave',
    from: 'First day',
    to: 'Last day',
    promise: '{{type}} for {{dates}} will be recorded as approved for {{name}}.',
    done: 'Recorded as {{number}}: {{dates}}, {{days}}.',
  },
  correct: {
    title: 'Correct',
    from: 'First day that was not taken',
    reason: 'Reason, which the employee will see',
    promise: {
      leave: 'The leave will be cancelled for {{dates}}.',
      tour: 'The tour will be cancelled for {{dates}}.',
    },
    done: 'Corrected. The dates taken are now {{dates}}.',
    doneWhole: 'Corrected. None of it was taken.',
  },
  changeKind: {
    title: 'Change type',
    type: 'New leave type',
    from: 'First day of the new type',
    promise: '{{dates}} will become {{type}}.',
  },
} as const;
