/** What a clerk may not change. */
export const clerks = {
  faults: {
    'outside-scope':
      'This row would not be one of your people. Check the code, and give a reporting officer who is one of yours.',
    'clerk-as-officer': 'You cannot move someone under yourself. Another clerk must do it.',
    'table-needs-all': 'Only a clerk for the whole department can upload {{table}}.',
    'column-needs-all': 'Only a clerk for the whole department can upload this column. Remove it.',
  },
  notes: {
    'own-rows': 'Your own rows of {{table}} were left out. Another clerk must upload them.',
    'clerks-kept':
      "A clerk's code, auth_subject and active mark cannot be changed here. Left out for: {{people}}.",
    'officer-kept':
      'These people report to nobody among your people, so their officer was left as it is: {{people}}.',
  },
  fields: {},
  remedies: {},
  commandLineRemedies: {},
} as const;
