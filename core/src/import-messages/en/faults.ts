/** Why a file, row or cell is refused. `[[name]]` is a remedy, which the command line and the desk word apart. */
export const faults = {
  'no-such-file': 'There is no such file or folder.',
  'not-permitted': 'This user is not allowed to read it.',
  unreadable: 'It could not be read ({{error}}).',
  'not-a-file': 'It is not an ordinary file.',
  'empty-folder': 'The folder has no .csv, .tsv, .txt or .xlsx file.',
  'empty-file': 'The file is empty, or has no table in it.',
  'old-workbook':
    'This is an old .xls workbook, or one with a password. Open it and save it as .xlsx, with no password.',
  'web-page': 'This is a web page or XML. Open it in a spreadsheet and save it as .xlsx.',
  'not-text':
    'This is not text, or it is UTF-16 without its mark. Save the original as "CSV UTF-8" or as .xlsx.',
  'not-a-workbook': 'This is not an .xlsx workbook. If it is a spreadsheet, save it as .xlsx.',
  'damaged-workbook': 'The workbook is damaged or incomplete. Open it and save it again as .xlsx.',
  'large-file': 'The file is larger than {{size}}. Split it into several files.',
  'large-import': 'The files together hold more than {{size}} of text. Import them in several goes.',
  'large-embedded-import':
    'The files together hold more than {{size}} of text. Without PostgreSQL that is the limit. Try fewer files. [[database]]',
  'large-workbook':
    'The workbook unpacks to more than {{size}}. Save its sheets as "CSV UTF-8" files, or split it.',
  'much-workbook-text':
    'The workbook holds more than {{size}} of distinct text. Save its sheets as "CSV UTF-8" files, or split it.',
  'many-workbook-parts':
    'The workbook has over {{limit}} parts. Save its sheets as "CSV UTF-8" files, or split it.',
  'many-merges': 'The sheet has over {{limit}} merged ranges. Split it.',
  'many-columns': 'The row has over {{limit}} columns.',
  'long-row': 'The row is longer than {{size}}.',
  'long-line':
    'The row is longer than {{size}}. A quotation mark that is opened and never closed has this effect.',
  'long-cell': 'The cell is longer than {{limit}} characters.',
  'open-quote': 'A quotation mark is opened and never closed.',
  'text-after-quote':
    'A cell that begins with a quotation mark does not end with one. Put the whole cell in quotation marks, and double those inside it.',
  'formula-without-result':
    'The formula in {{cell}} has no stored result. Open the workbook and save it again.',

  'no-header':
    'This is none of the personnel tables. One of its first {{limit}} rows must be a header, such as that of Employees ({{columns}}). These headings are not known: {{headings}}. [[column]]',
  'missing-columns': 'The header is nearest to {{table}}, but lacks {{columns}}. Add what is missing.',
  'unknown-headings':
    'The header is nearest to {{table}}, but lacks {{columns}}. These headings are not known: {{headings}}. [[column]]',
  'unclear-holidays':
    'This may be a list of holidays, but these headings are not known: {{headings}}. If every row is a day on which the office is closed, remove those columns. [[ignore]]',
  'two-tables':
    'The header has the columns of both {{table}} and {{otherTable}}. Give each its own file or sheet.',
  'bad-heading': 'A heading must be plain text of at most {{limit}} characters.',
  'heading-twice': 'Two columns are headed "{{heading}}". Rename or remove one.',
  'column-twice': 'Both "{{first}}" and "{{second}}" could be {{column}}. Rename or remove one. [[ignore]]',
  'near-miss':
    'The column "{{heading}}" may be meant as {{column}}. If so, head it {{column}}; if not, rename or remove it. [[ignore]]',
  'unknown-column': '"{{column}}" is neither a column nor a leave type. The columns are {{columns}}.',
  'unclear-opening':
    'It is unclear which figure is the opening, since the sheet also has {{headings}}. An opening is all that a person may take through this app in the year. [[chooseOpening]]',
  'needs-year': 'These are opening balances, but the sheet does not say of which year. [[year]]',
  'no-heading':
    'The column has no heading. Give it one, or put quotation marks around a cell that holds a comma.',

  'empty-cell': 'The cell is empty.',
  'not-unicode':
    'The text is not UTF-8. It may be in an older code page, which is ambiguous and may have lost its Hindi. Save the original as "CSV UTF-8" or as .xlsx. [[encoding]]',
  garbled:
    'This is Unicode text that was read in an older code page. Save the original as "CSV UTF-8" or as .xlsx. [[noEncoding]]',
  'damaged-character': 'The cell has a damaged character. Save the original as "CSV UTF-8" or as .xlsx.',
  'lost-letters':
    'Question marks stand where Hindi or ₹ was lost by saving in an older code page. Save the original as "CSV UTF-8" or as .xlsx. [[questionMarks]]',
  'spreadsheet-error': 'The cell holds a spreadsheet error in place of a value.',
  'ditto-of-nothing': 'This repeats the cell above, which is empty. Write the value itself.',
  'no-code': 'This is no employee code. Give the person a code, or remove the row until they have one.',
  'no-name': 'This is no name. Write the name, or "Vacant" if nobody holds the post.',
  'rewritten-code':
    'A spreadsheet has turned this code into a number or a date. Format the column as Text and enter it again.',
  'invisible-code': 'A code must be visible text on one line.',
  'long-code': 'A code has at most {{limit}} characters.',
  'not-a-flag': 'Write yes or no.',
  'unknown-section': 'Unknown section. The sections are {{sections}}.',
  'not-days': 'Write a number of days, such as 30 or 7.5.',
  'ambiguous-comma': 'The comma could mark thousands or decimals. Write it like 1200 or 1.2.',
  'fine-days': 'It cannot be finer than a tenth of a day ({{days}}).',
  'many-days': 'It can be at most {{limit}} days.',
  'negative-days': 'It cannot be negative.',
  'zero-credit': 'A credit cannot be of 0 days. Remove the row.',
  'not-a-year': 'Write one calendar year in four digits, such as 2027.',
  'not-a-maximum': 'Write a whole number of days from 1 to {{limit}}, or leave the cell empty for no limit.',
  'not-a-rate': 'Write a whole number from 1 to {{limit}}.',
  'far-ahead': 'This is more than {{limit}} years ahead, so it is probably a slip. Check the year.',
  'not-a-date': 'Write a date such as 05/01/2020 (day first) or 2020-01-05.',
  'not-a-holiday-date':
    'Write one date such as 26/01/2027, or one weekly rule such as Saturday or 2nd Saturday.',
  'date-as-number':
    "This looks like a spreadsheet's number for a date. Format the column as Date and save it again.",
  'year-as-date':
    'A spreadsheet shows a year as a day in 1905 when the cell is formatted as a date. Format it as Text and write the year again.',
  'ambiguous-year': 'This two-digit year is ambiguous. Write all four digits.',
  'ambiguous-month':
    'This is ambiguous. Write a month as Oct 2026, and put the first and last of several years in their own columns.',
  'year-out-of-range': 'The year must be from {{first}} to {{last}}.',
  'no-such-date': 'There is no such date.',
  'month-first':
    'This date is month-first, so the rest of the column cannot be trusted. Write dates day first, or as 2020-01-05.',
  'swapped-dates':
    'Every day up to the 12th is a date cell and every later one is text, so a spreadsheet has read this column month-first and swapped days with months. Enter it again with the region set to India, or as 2020-01-05.',
  'ends-before-start': 'It is before from_date ({{date}}).',

  disagrees: 'It disagrees with row {{row}}, which has "{{other}}" for the same {{key}}.',
  'disagrees-elsewhere':
    'It disagrees with row {{row}} of {{file}}, which has "{{other}}" for the same {{key}}.',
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

  'unknown-type': 'Unknown leave type. The known codes are {{codes}}.',
  'many-types': 'A department can have at most {{limit}} leave types.',
  'no-types': 'Unknown leave type. Import the leave types first, or together with this file.',
  'limit-without-carrying': '{{type}} has a carry_limit, so carries_forward must be yes. Change one of them.',
  'carrying-without-balance':
    '{{type}} has no balance of its own to carry forward. Change carries_forward, or needs_balance and charged_to.',
  'charged-without-balance': '{{type}} has a charged_to, so needs_balance must be yes. Change one of them.',
  'rate-without-other-type': '{{type}} has a charge_rate, so charged_to must name another type.',
  'charged-to-no-balance': '{{type}} is charged to {{other}}, which would have no balance of its own.',
  'no-own-balance': '{{type}} has no balance of its own, so it takes no opening and no credit.',
  'alters-balance':
    'This changes the balance of {{employee}}, {{type}} {{year}}: available would go from {{before}} to {{after}}. [[overwrite]]',
  'carrying-into-stated':
    'Future years of {{type}} already have stated openings ({{count}}, such as {{employee}} in {{year}}), and nothing is brought forward on top of those. If they are only a credit, write "remove" as each opening and load the days as Credits. [[overwrite]]',

  'lower-opening':
    'It is lower than the stored opening of {{stored}} ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
  'below-brought-forward':
    'The year already brings forward {{brought}} ({{employee}}, {{type}} {{year}}), and a stated opening takes the place of that: available would go from {{before}} to {{after}}. To add days, use Credits. If this is the whole entitlement: [[overwrite]]',
  'raises-lowered-opening':
    'This opening was last lowered, from {{earlier}} ({{employee}}, {{type}} {{year}}), so this may be an old file: available would go from {{before}} to {{after}}. [[overwrite]]',
  'removes-opening':
    'This removes the stated opening of {{stored}} ({{employee}}, {{type}} {{year}}): available would go from {{before}} to {{after}}. [[overwrite]]',
  'rollover-below-zero':
    'This moves days to the next year that are already spent: {{employee}}, {{type}} {{year}} would be left with {{after}}. Leave both openings alone, and let carries_forward on the leave type move the days.',
  'rollover-while-pending':
    'This moves days to the next year while {{pending}} are pending ({{employee}}, {{type}} {{year}}), and a rejection would strand those. Leave both openings alone, and let carries_forward on the leave type move the days.',
  'credit-differs':
    'This credit is already recorded, with {{days}} as its days. Credits are never changed: enter the difference under another order number.',
  'credit-before-stated':
    'The opening of {{year}} is stated, so a credit dated before it would never reach that year. Date it in {{year}} or later.',

  correction:
    'It looks like a correction: a stored entry has this section, title and from date, and differs in {{columns}}. [[overwrite]] To keep both, repeat the stored row.',
  'unclear-correction':
    'It looks like a correction, but several stored entries have this section, title and from date, and the import cannot tell which. Repeat those that stay. [[replace]]',
  'stored-undated':
    'This entry is already stored without dates, with "{{heading}}" as a detail, and would now be there twice. [[redate]]',
  'long-book': 'This service book would have {{count}} entries. The limit is {{limit}}.',
  'large-book': 'This service book would be larger than {{size}}, which is the limit. Shorten its details.',

  'outside-scope':
    'This row would not be one of your people. Check the code, and give a reporting officer who is one of yours.',
  'clerk-as-officer': 'You cannot move someone under yourself. Another clerk must do it.',
  'table-needs-all': 'Only a clerk for the whole department can upload {{table}}.',
  'column-needs-all': 'Only a clerk for the whole department can upload this column. Remove it.',
} as const;
