export const leave = {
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
      leave: 'The leave will be cancelled for {{dates}}, which gives back {{days}}.',
      tour: 'The tour will be cancelled for {{dates}}.',
    },
    done: 'Corrected. The dates taken are now {{dates}}.',
    doneWhole: 'Corrected. None of it was taken.',
  },
  changeKind: {
    title: 'Change type',
    type: 'New leave type',
    from: 'First day of the new type',
    promise: '{{dates}} will become {{type}}, and the old type gets back {{days}}.',
  },
} as const;
