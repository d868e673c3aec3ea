import { posix } from 'node:path';
import { Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import type { Row, Sheet } from '../sheet.js';
import { WorkbookArchive } from './workbook-archive.js';
import { readStyles } from './workbook-formats.js';
import { readSheetRows } from './workbook-rows.js';
import { TextCollector, type CellText } from './workbook-text.js';

const WHOLE_ARCHIVE = '';

const linksPartOf = (part: string) =>
  posix.join(posix.dirname(part), '_rels', `${posix.basename(part)}.rels`);

async function readLinks(archive: WorkbookArchive, from: string) {
  const links: { id: string; type: string; part: string }[] = [];
  await archive.parseWhole(linksPartOf(from), {
    open(_, { Id, Type, Target }) {
      if (!Id || !Type || !Target) return;
      if (links.length >= LIMITS.workbookParts) throw new Unreadable('damaged-workbook');
      const part = posix.resolve('/', posix.dirname(from), Target).slice(1);
      links.push({ id: Id, type: posix.basename(Type), part });
    },
  });
  return links;
}

/** The archive names its main part, which is binary in an .xlsb. */
async function findMainPart(archive: WorkbookArchive): Promise<string> {
  const links = archive.has(linksPartOf(WHOLE_ARCHIVE)) ? await readLinks(archive, WHOLE_ARCHIVE) : [];
  const part = links.find(({ type }) => type === 'officeDocument')?.part;
  if (!part?.endsWith('.xml')) throw new Unreadable('not-a-workbook');
  return part;
}

async function readContents(archive: WorkbookArchive, part: string) {
  const sheetNames = new Map<string, string>();
  let countsFrom1904 = false;
  await archive.parseWhole(part, {
    open(name, attributes) {
      if (name === 'workbookPr') countsFrom1904 ||= /^(1|true)$/.test(attributes.date1904 ?? '');
      if (name !== 'sheet') return;
      const [, linkId = ''] = Object.entries(attributes).find(([key]) => key.endsWith(':id')) ?? [];
      sheetNames.set(linkId, attributes.name ?? linkId);
    },
  });
  if (sheetNames.size === 0) throw new Unreadable('not-a-workbook');
  return { sheetNames, countsFrom1904 };
}

async function readSharedStrings(archive: WorkbookArchive, part: string): Promise<CellText[]> {
  const strings: CellText[] = [];
  const collector = new TextCollector();
  await archive.parseWhole(part, {
    open: (name, attributes) => collector.open(name, attributes),
    text: (text) => collector.text(text),
    close: (name) => (name === 'si' ? strings.push(collector.take()) : collector.close(name)),
  });
  return strings;
}

/** The ZIP and XML libraries throw plain errors, which all mean the same to the office. */
function asDamaged(error: unknown): unknown {
  const fromFileSystem = error instanceof Error && 'syscall' in error;
  return error instanceof Unreadable || fromFileSystem ? error : new Unreadable('damaged-workbook');
}

async function* watch(batches: AsyncIterable<Row[]>, afterBatch: () => void): AsyncGenerator<Row[]> {
  try {
    for await (const batch of batches) {
      yield batch;
      afterBatch();
    }
  } catch (error) {
    throw asDamaged(error);
  }
}

/** Every worksheet of an .xlsx file, hidden ones too, with cells as the spreadsheet shows them. */
export async function* readWorkbook(path: string, onRead: (share: number) => void): AsyncGenerator<Sheet> {
  let opened: WorkbookArchive | undefined;
  try {
    const archive = (opened = await WorkbookArchive.open(path));
    await archive.list();
    const main = await findMainPart(archive);
    const { sheetNames, countsFrom1904 } = await readContents(archive, main);
    const links = await readLinks(archive, main);
    const partOf = (type: string) => links.find((link) => link.type === type && archive.has(link.part))?.part;
    const [stringsPart, stylesPart] = [partOf('sharedStrings'), partOf('styles')];
    const lookups = {
      strings: stringsPart ? await readSharedStrings(archive, stringsPart) : [],
      styles: stylesPart ? await readStyles(archive, stylesPart, countsFrom1904) : [],
    };
    // Each part may be one sheet only, or a small file could be read without end.
    const unread = new Set(links.map(({ part }) => part.toLowerCase()));
    for (const [linkId, name] of sheetNames) {
      const link = links.find(({ id }) => id === linkId);
      if (!link || !unread.delete(link.part.toLowerCase())) throw new Unreadable('damaged-workbook');
      if (link.type !== 'worksheet') continue;
      const rows = readSheetRows(archive, link.part, lookups);
      yield { name, batches: watch(rows, () => onRead(archive.shareParsed)) };
    }
  } catch (error) {
    throw asDamaged(error);
  } finally {
    opened?.close();
  }
}
