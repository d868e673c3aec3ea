/** Employees. */
export const employees = {
  faults: {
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
