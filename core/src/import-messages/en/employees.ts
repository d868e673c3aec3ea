/** Employees. */
export const employees = {
  faults: {
    'new-people-lack':
      'Nobody [[records]] has these codes, and a new person needs the column "{{column}}": {{people}}. [[set]]',
    'code-in-use': 'This code already belongs to {{name}}. A new person needs a code of their own.',
    'left-before-joining': 'The last day of service would be before the first.',
    'line-loops': 'This officer is below this person, so the reporting line would go round in a circle.',
    'loop-widens-scope':
      "This officer is below this person. The reporting line would go round in a circle, which puts more people in a clerk's charge. If that is meant: [[overwrite]]",
    'own-officer': 'Nobody can be their own reporting officer. Choose another, or none.',
    'officer-has-left': 'This officer has left. Choose someone who is in service.',
    'unknown-employee': 'Unknown employee: no employee has this code, in these files or [[records]].',
    'unknown-officer':
      "Unknown officer: no employee has this code, in these files or [[records]]. Write the officer's employee code.",
    'unknown-but-for-zeros':
      'Unknown employee. The code differs from {{code}} only by leading zeros, which a spreadsheet drops.',
    'new-but-for-zeros':
      'This new code differs from the stored {{code}} only by leading zeros, which a spreadsheet drops. Format the column as Text and write {{code}}.',
    'shared-subject': 'This auth_subject is used twice: employee {{code}} has it too.',
    'leavers-code':
      'This code belongs to {{name}}, who has left. Their service book and balances would pass to {{newName}}, and their password would be void. A newcomer needs a code of their own. If this is the same person: [[overwrite]]',
    'unknown-previous-code': 'No employee has this code [[records]]. For a new person, leave the cell empty.',
    'previous-code-twice': 'Another row renumbers the same person, or still lists them under this code.',
    'previous-code-of-another':
      'This code belongs to {{name}}, but the row has the name of employee {{code}}. Check it. If it is right: [[overwrite]]',
    'code-taken':
      'This code already belongs to {{name}}, so nobody else can be renumbered to it. If that is this person, empty previous_code.',
  },
  notes: {
    'loses-access': '{{name}} can no longer sign in or apply.',
    'loses-password':
      'The password of {{name}} becomes void. The service book and balances stay with this code.',
    'cannot-apply': '{{name}} cannot apply without a reporting officer who is in service.',
    'needs-new-code': '{{name}} is signed out, and needs a new sign-in code.',
    'service-will-end':
      '{{name}} cannot apply for any date after the last day, or sign in once it has passed.',
    'leave-after-leaving':
      'These people have leave or a tour after their last day. It is left out of registers and books, and should be corrected: {{people}}.',
    'former-codes':
      'Somebody was renumbered from these codes, so their rows were left out: {{people}}. If the rows are right: [[overwrite]]',
    'leaver-kept':
      'These people have left, and were not made active: {{people}}. If they are back: [[overwrite]]',
    'officer-not-removed':
      'No officer is given for these people, so they keep the one they have: {{people}}. To remove the officer: [[overwrite]]',
    'desk-edit-kept':
      'The desk has since changed a value that is given for these people, so it was left as it is: {{people}}. To put it back: [[overwrite]]',
    'unequal-codes':
      'Employee codes are of unequal length, which suggests that a spreadsheet dropped leading zeros. One of each length: {{codes}}.',
    renamed:
      'These records change name, and keep their password, service book and balances. A different person needs a code of their own: {{people}}.',
    renumbered: 'Renumbered, keeping their records and password: {{people}}.',
    leavers: 'Now inactive, so they can no longer sign in or apply: {{people}}.',
    'officer-left':
      'These people cannot apply, because their reporting officer is inactive. Give them another: {{people}}.',
    'officer-cleared':
      'These people can no longer apply, because they have no reporting officer now: {{people}}.',
    'reports-to-self': 'These people cannot apply, because they report to themselves: {{people}}.',
    'leavers-applications':
      'These people have left, but their applications are still live (pending, or approved and not yet over): {{people}}.',
    'waiting-with-leaver':
      'The applications of these people are still live with an officer who has left: {{people}}. [[reassign]]',
  },
  fields: {
    employee_code: 'Employee code',
    name: 'Name',
    designation: 'Designation',
    office: 'Office',
    department: 'Department',
    reporting_officer_code: 'Reporting officer',
    active: 'Active',
    auth_subject: 'Account',
    joined_on: 'First day of service',
    left_on: 'Last day of service',
  },
  remedies: {
    records: 'among your people',
    reassign: "Hand over that officer's staff.",
  },
  commandLineRemedies: {
    records: 'in the database',
    reassign: 'Give them another officer, then run reassign.',
  },
} as const;
