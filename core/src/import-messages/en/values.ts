/** Single values, and rows that disagree. */
export const values = {
  faults: {
    'empty-cell': 'The cell is empty.',
    'not-unicode':
      'The text is not UTF-8. It may be in an older code page, which is ambiguous and may have lost its Hindi. Save the original as "CSV UTF-8" or as .xlsx. [[encoding]]',
    garbled:
      'This is Unicode text that was read in an older code page. Save the original as "CSV UTF-8" or as .xlsx. [[noEncoding]]',
    'damaged-character': 'The cell has a damaged character. Save the original as "CSV UTF-8" or as .xlsx.',
    'lost-letters':
      'Question marks stand where Hindi or ₹ was lost by saving in an older code page. Save the original as "CSV UTF-8" or as .xlsx. [[questionMarks]]',
    'spreadsheet-error': 'The cell holds a spreadsheet error in place of a value.',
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
    'not-a-maximum':
      'Write a whole number of days from 1 to {{limit}}, or leave the cell empty for no limit.',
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
    'ends-before-start': 'It is before from_date ({{date}}).',
    disagrees: 'It disagrees with row {{row}}, which has "{{other}}" for the same {{key}}.',
    'disagrees-elsewhere':
      'It disagrees with row {{row}} of {{file}}, which has "{{other}}" for the same {{key}}.',
  },
  notes: {
    'empty-words': 'read as an empty cell, in rows: {{rows}}.',
    'read-otherwise': 'values were read as follows, in rows: {{rows}}.',
  },
  fields: {},
  remedies: {
    overwrite: 'Tick "Overwrite what is stored" to apply it.',
  },
  commandLineRemedies: {
    overwrite: 'Add --overwrite to apply it.',
  },
} as const;
