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
      'You cannot change the code, auth_subject, active mark or last day of a clerk, or of an officer who may decide your leave. Left as stored for: {{people}}. The operator can, with "employee-records import".',
    'line-above-kept':
      'You cannot move an officer who may decide your leave. Their officer was left as stored: {{people}}. Another clerk can, or the operator with "employee-records import".',
    'grant-ends':
      'Having left, or moved to another office and officer, these people stop being clerks, and their unused slips are void: {{people}}. "employee-records clerk" appoints again.',
    'officer-kept':
      'These people report to nobody among your people, so their officer was left as it is: {{people}}.',
  },
  fields: {},
  remedies: {},
  commandLineRemedies: {},
} as const;
