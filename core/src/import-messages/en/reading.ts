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
    'large-expansion':
      'With its ditto marks, merged cells and repeated text written out, the file comes to more than {{size}}. Shorten the cells that are repeated, or split it.',
    'legacy-font':
      'This is typed in the font {{font}}, which only draws Latin letters as an Indian script, so it would be stored as nonsense. Convert the text to Unicode, or type it again in a font such as Mangal.',
    'no-header-row': 'The header row is missing: the sheet begins with a record. [[noHeader]]',
    'unknown-table':
      'It is not clear which of the personnel tables this is, from the headings {{headings}}. [[table]] [[column]] [[leaveOut]]',
    'missing-columns': 'This is read as {{table}}, but lacks {{columns}}. [[set]] [[otherTable]]',
    'unknown-headings':
      'This is read as {{table}}, but lacks {{columns}}. These headings are not known: {{headings}}. [[column]] [[set]] [[otherTable]]',
    'leave-taken':
      'This looks like a list of leave taken, which is neither credits nor balances. Enter such leave with Record paper leave, on the page of each person at the office desk. [[leaveOut]] [[otherTable]]',
    'unclear-credits':
      'These may be credits, which add days, or leave taken, which is entered with Record paper leave. [[table]] [[leaveOut]]',
    'unclear-holidays':
      'This may be a list of holidays, but these headings are not known: {{headings}}. [[table]] [[ignore]]',
    'may-be-open': 'Is the office closed all day, for everyone, on the days marked "{{mark}}"? [[closed]]',
    'may-have-left': 'Have the people marked "{{mark}}" left service? [[left]]',
    'past-last-day':
      'This date has passed, so the person may have left. Is "{{heading}}" the last day of service? [[lastDay]]',
    'two-tables': 'The header has the columns of both {{table}} and {{otherTable}}. [[table]]',
    'unknown-sheet': 'No file or sheet is named "{{name}}".',
    'value-for-two':
      'Both {{table}} and {{otherTable}} lack {{column}}. Say which sheet the value is for. [[setFor]]',
    'bad-heading': 'A heading must be plain text of at most {{limit}} characters.',
    'heading-twice': 'Two columns are headed "{{heading}}". Say what each is. [[place]]',
    'column-twice': 'Both "{{first}}" and "{{second}}" could be {{column}}. Pass over one. [[ignore]]',
    'near-miss': 'The column "{{heading}}" may be meant as {{column}}. [[meant]]',
    'unknown-column': '"{{column}}" is neither a column nor a leave type. The columns are {{columns}}.',
    'unclear-opening':
      'It is unclear which figure is the opening, since the sheet also has {{headings}}. An opening is all that a person may take through this app in the year. [[chooseOpening]]',
    'needs-year': 'These are opening balances, but the sheet does not say of which year. [[year]]',
    'no-heading':
      'Column {{place}} has no heading. [[unheaded]] If a cell holds a comma, put quotation marks around it.',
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
    'left-out': 'left out, as was chosen.',
    'open-days': 'rows left out, as the office is not closed all day: {{rows}}.',
    'marked-as-left': 'rows read as people who have left: {{rows}}.',
    'passed-over': '"{{heading}}" may be {{column}}, and was passed over. [[meant]]',
    'only-new':
      'this sheet gives balances, so it adds new people but changes no details of those already stored.',
    'header-rows': 'rows skipped as part of the header: {{rows}}.',
    'vacant-rows': 'rows skipped as vacant posts: {{rows}}.',
    'caption-rows': 'rows skipped as a group heading, total, signature or serial number alone: {{rows}}.',
    'ditto-rows': 'ditto marks were read as the cell above, in rows: {{rows}}.',
  },
  fields: {
    previous_code: 'Previous code',
    retired: 'Has left (yes or no)',
    leave_type: 'Leave type',
    year: 'Year',
    stated_opening: 'Stated opening',
    days: 'Days credited',
    order_number: 'Order number',
    note: 'Note',
    section: 'Section of the book',
    title: 'Title',
    from_date: 'From',
    to_date: 'To',
    detail: 'A detail of the entry',
    remark: 'Kind of holiday, or remark',
    ignore: 'Not used',
  },
  remedies: {
    year: 'Give the year for all rows.',
    set: 'Give one value for all rows.',
    table: 'Choose its table.',
    otherTable: 'If it is something else, choose its table.',
    leaveOut: 'You can also leave the sheet out.',
    column: 'Say what each column is.',
    noHeader: 'Choose its table, and say what each column is.',
    meant: 'Say what that column is.',
    unheaded: 'Say what it is, or that it is not used.',
    lastDay: 'Say what that column is.',
    chooseOpening: 'Choose the column that has that figure.',
  },
  commandLineRemedies: {
    year: 'Add --year YYYY, or --set "year=YYYY".',
    set: 'To give one value for all rows, add --set "{{column}}=VALUE".',
    setFor: 'Write --set "SHEET:{{column}}=VALUE".',
    table:
      'Name it with --table "{{sheet}}=TABLE": employees, leave_types, holidays, openings, credits or entries.',
    otherTable: 'If it is something else, add --table "{{sheet}}=TABLE".',
    leaveOut: 'To leave the sheet out, add --table "{{sheet}}=ignore".',
    column: 'Say what a column is with --column "THEIRS=ours".',
    noHeader:
      'Insert a row of headings above it, or name each column by its place, as in --column "#1=date" --column "#2=name". If that row is the header, add --header-row "{{sheet}}=N".',
    meant: 'Add --column "{{heading}}={{column}}", or --column "{{heading}}=ignore".',
    place: 'Name a column by its place, as in --column "#3=ignore".',
    unheaded: 'Say what it is, as in --column "{{place}}=ignore".',
    lastDay: 'If so, add --column "{{heading}}=left_on"; if not, --column "{{heading}}=ignore".',
    closed: 'Add --mark "{{mark}}=closed", or --mark "{{mark}}=open" to leave them out.',
    left: 'Add --mark "{{mark}}=left" or --mark "{{mark}}=serving".',
    chooseOpening: 'Name that column, as in --column "Balance=opening" or --column "EL Balance=EL".',
    ignore: 'To pass over a column, add --column "THEIRS=ignore".',
    encoding: 'Or name the code page, as in --encoding windows-1252.',
    noEncoding: 'If you gave --encoding, import this file apart, without it.',
    questionMarks: 'If they are meant, add --encoding utf-8.',
    database: 'Or set DATABASE_URL and use "import --dry-run".',
  },
} as const;
