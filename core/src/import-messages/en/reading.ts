/** Files, sheets and their headings. */
export const reading = {
  faults: {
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
    'ditto-of-nothing': 'This repeats the cell above, which is empty. Write the value itself.',
    'swapped-dates':
      'Every day up to the 12th is a date cell and every later one is text, so a spreadsheet has read this column month-first and swapped days with months. Enter it again with the region set to India, or as 2020-01-05.',
  },
  notes: {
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
  },
  fields: {},
  remedies: {
    year: 'Add a column headed Year.',
    column: 'Head the columns as the template does.',
    chooseOpening: 'Keep the columns with that figure, and remove the others.',
  },
  commandLineRemedies: {
    year: 'Add --year YYYY, or a column headed year.',
    column: 'Rename them, or map each with --column "THEIRS=ours".',
    chooseOpening:
      'Name that column, as in --column "Balance=opening" or --column "EL Balance=EL", or remove the others.',
    ignore: 'To pass over a column, add --column "THEIRS=ignore".',
    encoding: 'Or name the code page, as in --encoding windows-1252.',
    noEncoding: 'If you gave --encoding, import this file apart, without it.',
    questionMarks: 'If they are meant, add --encoding utf-8.',
    database: 'Or set DATABASE_URL and use "import --dry-run".',
  },
} as const;
