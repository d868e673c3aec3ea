import { strToU8, zipSync } from 'fflate';

/** Text, a number or a flag; a number under a format (built-in by id, or a pattern); text in a font; or a cell's own XML. */
export type Cell =
  | string
  | number
  | boolean
  | null
  | { value: number; format: number | string }
  | { xml: string }
  | { text: string; font: string };

interface Options {
  merges?: string[];
  date1904?: boolean;
  uncompressed?: boolean;
  /** The name of the main part, under `xl/`. */
  main?: string;
  /** Parts to add or replace. */
  parts?: Record<string, string>;
}

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const escape = (text: string) =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');

const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

export const dateCell = (date: string, format: number | string = 14) => ({
  value: (Date.parse(date) - Date.parse('1899-12-30')) / 86_400_000,
  format,
});

/** An .xlsx file with the parts that hold data, laid out as Excel does. */
export function workbook(
  sheets: Record<string, Cell[][]>,
  { merges = [], date1904, uncompressed, main = 'workbook.xml', parts }: Options = {},
) {
  const strings: string[] = [];
  const formats: (number | string)[] = [0];
  const fonts = ['Calibri'];
  const fontOfStyle: number[] = [];
  const indexIn = <Item>(list: Item[], item: Item) =>
    list.includes(item) ? list.indexOf(item) : list.push(item) - 1;

  function cellXml(cell: Cell, reference: string) {
    if (cell === null || cell === '') return '';
    if (typeof cell === 'string') return `<c r="${reference}" t="s"><v>${indexIn(strings, cell)}</v></c>`;
    if (typeof cell === 'boolean') return `<c r="${reference}" t="b"><v>${Number(cell)}</v></c>`;
    if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
    if ('font' in cell) {
      fontOfStyle[formats.push(0) - 1] = indexIn(fonts, cell.font);
      return `<c r="${reference}" s="${formats.length - 1}" t="s"><v>${indexIn(strings, cell.text)}</v></c>`;
    }
    if ('xml' in cell) return cell.xml.replace('<c', `<c r="${reference}"`);
    return `<c r="${reference}" s="${indexIn(formats, cell.format)}"><v>${cell.value}</v></c>`;
  }
  const rowXml = (cells: Cell[], index: number) =>
    `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, columnName(column) + (index + 1))).join('')}</row>`;
  const mergeXml = merges.length
    ? `<mergeCells>${merges.map((range) => `<mergeCell ref="${range}"/>`).join('')}</mergeCells>`
    : '';
  const link = (id: string, type: string, target: string) =>
    `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${target}"/>`;

  const names = Object.keys(sheets);
  const files: Record<string, string> = {};
  for (const [index, name] of names.entries()) {
    files[`xl/worksheets/sheet${index}.xml`] =
      `<worksheet xmlns="${MAIN}"><sheetData>${sheets[name].map(rowXml).join('')}</sheetData>${mergeXml}</worksheet>`;
  }
  files['_rels/.rels'] = `<Relationships>${link('main', 'officeDocument', `xl/${main}`)}</Relationships>`;
  files[`xl/${main}`] =
    `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><workbookPr date1904="${Boolean(date1904)}"/><sheets>` +
    `${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`).join('')}</sheets></workbook>`;
  files[`xl/_rels/${main}.rels`] =
    `<Relationships>${names.map((_, index) => link(`s${index}`, 'worksheet', `worksheets/sheet${index}.xml`)).join('')}` +
    `${link('text', 'sharedStrings', '/xl/sharedStrings.xml')}${link('look', 'styles', 'styles.xml')}</Relationships>`;
  files['xl/sharedStrings.xml'] =
    `<sst xmlns="${MAIN}">${strings.map((text) => `<si><t>${escape(text)}</t></si>`).join('')}</sst>`;
  const idOf = (format: number | string, index: number) =>
    typeof format === 'number' ? format : 164 + index;
  files['xl/styles.xml'] =
    `<styleSheet xmlns="${MAIN}"><numFmts>` +
    formats
      .map((format, index) =>
        typeof format === 'string'
          ? `<numFmt numFmtId="${idOf(format, index)}" formatCode="${escape(format)}"/>`
          : '',
      )
      .join('') +
    `</numFmts><fonts>${fonts.map((font) => `<font><name val="${font}"/></font>`).join('')}</fonts><cellStyleXfs><xf numFmtId="9"/></cellStyleXfs>` +
    `<cellXfs>${formats.map((format, index) => `<xf numFmtId="${idOf(format, index)}" fontId="${fontOfStyle[index] ?? 0}"/>`).join('')}</cellXfs></styleSheet>`;

  return Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries({ ...files, ...parts }).map(([name, xml]) => [name, strToU8(xml)])),
      { level: uncompressed ? 0 : 6 },
    ),
  );
}

/** Rewrites the unpacked size that the archive's directory gives for a part. */
export function declareSize(archive: Buffer, part: string, bytes: number) {
  const directoryEntry = archive.lastIndexOf(part) - 46;
  archive.writeUInt32LE(bytes, directoryEntry + 24);
  return archive;
}
