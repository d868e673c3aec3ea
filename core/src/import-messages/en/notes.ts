/** What an import passed over, read as something else, or wants the office to know. */
export const notes = {
  'other-file': 'not read, as it is not a .csv, .tsv, .txt or .xlsx file.',
  'remarks-sheet': 'not read, as it holds a few lines of text and no table.',
  'exported-applications': 'not read, as it lists applications, which an import never changes.',
  'empty-database': 'DATABASE_URL is not set, so the files were checked against an empty database.',
  'headings-read': 'headings were read as follows: {{headings}}.',
  'ignored-columns': 'not a column of {{table}}, so ignored: {{headings}}.',
  'not-dates': 'kept as details, since they hold no dates: {{headings}}.',
  'balances-need-year': 'no balances were loaded from {{headings}}, as the sheet names no year. [[year]]',
  'header-rows': 'rows skipped as part of the header: {{rows}}.',
  'vacant-rows': 'rows skipped as vacant posts: {{rows}}.',
  'caption-rows': 'rows skipped as a group heading, total, signature or serial number alone: {{rows}}.',
  'ditto-rows': 'ditto marks were read as the cell above, in rows: {{rows}}.',
  'empty-words': 'read as an empty cell, in rows: {{rows}}.',
  'read-otherwise': 'values were read as follows, in rows: {{rows}}.',
  'types-read': 'Leave types were read as follows: {{types}}.',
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
  'future-openings':
    'Nothing will be brought forward on top of the openings stated for {{balances}}. To add days to what is carried, use Credits.',
  'credits-on-top': 'Credits of the same year count on top of these stated openings: {{balances}}.',
  'like-credits':
    'These people already have a credit of the same type, date and days under another order number, and get both: {{people}}.',
  'unknown-offices': 'No employee is in these offices, so their holidays apply to nobody yet: {{offices}}.',
  'own-rows': 'Your own rows of {{table}} were left out. Another clerk must upload them.',
  'clerks-kept':
    "A clerk's code, auth_subject and active mark cannot be changed here. Left out for: {{people}}.",
  'officer-kept':
    'These people report to nobody among your people, so their officer was left as it is: {{people}}.',
  'entries-kept':
    'Service-book rows left out, because an entry with their section, title and from date is already stored: {{count}}. If one is a correction: [[overwrite]]',
} as const;
