import { crc32 } from 'node:zlib';
import { SaxesParser } from 'saxes';
import yauzl from 'yauzl';
import { Unreadable } from '../../personnel/faults.js';
import { formatCount } from '../../text.js';
import { formatMegabytes } from '../../personnel/limits.js';
import { LIMITS } from '../limits.js';

const MAX_DEPTH = 64;

export type Attributes = Record<string, string | undefined>;

/** Element names come without their namespace prefix, which differs between programs. */
export interface XmlHandlers {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** The XML parts inside an .xlsx file, each read as a stream. */
export class WorkbookArchive {
  private readonly parts = new Map<string, yauzl.Entry>();
  private unpackedBytes = 0;
  private parsedBytes = 0;

  private constructor(private readonly zip: yauzl.ZipFile) {}

  static async open(path: string): Promise<WorkbookArchive> {
    return new WorkbookArchive(await yauzl.openPromise(path, { autoClose: false }));
  }

  /** Sizes come from the archive's directory; yauzl fails a part that unpacks to more than it declared. */
  async list(): Promise<void> {
    if (this.zip.entryCount > LIMITS.workbookParts) {
      throw new Unreadable('many-workbook-parts', { limit: formatCount(LIMITS.workbookParts) });
    }
    for await (const entry of this.zip.eachEntry()) {
      this.parts.set(entry.fileName.toLowerCase(), entry);
      this.unpackedBytes += entry.uncompressedSize;
    }
    if (this.unpackedBytes > LIMITS.unpackedWorkbookBytes) {
      throw new Unreadable('large-workbook', { size: formatMegabytes(LIMITS.unpackedWorkbookBytes) });
    }
  }

  get shareParsed(): number {
    return this.parsedBytes / this.unpackedBytes;
  }

  has(part: string): boolean {
    return this.parts.has(part.toLowerCase());
  }

  private entry(part: string): yauzl.Entry {
    const entry = this.parts.get(part.toLowerCase());
    if (!entry) throw new Unreadable('damaged-workbook');
    return entry;
  }

  /** Fails at the end of a part that is not as it was saved, which yauzl leaves to its caller to check. */
  async *text(part: string): AsyncGenerator<string> {
    const entry = this.entry(part);
    const decoder = new TextDecoder();
    let checksum = 0;
    for await (const bytes of await this.zip.openReadStreamPromise(entry)) {
      checksum = crc32(bytes, checksum);
      yield decoder.decode(bytes, { stream: true });
    }
    if (checksum !== entry.crc32) throw new Unreadable('damaged-workbook');
  }

  /** Pauses after each piece of the part, so that the caller can pass on what the handlers collected. */
  async *parse(part: string, handlers: XmlHandlers): AsyncGenerator<void> {
    const parser = new SaxesParser({ xmlns: false, position: false });
    let depth = 0;
    let sinceLastElement = 0;
    parser.on('opentag', ({ name, attributes }) => {
      if (++depth > MAX_DEPTH) throw new Unreadable('damaged-workbook');
      sinceLastElement = 0;
      handlers.open?.(localName(name), attributes);
    });
    parser.on('closetag', ({ name }) => {
      depth -= 1;
      handlers.close?.(localName(name));
    });
    parser.on('text', (text) => handlers.text?.(text));
    parser.on('cdata', (text) => handlers.text?.(text));

    for await (const text of this.text(part)) {
      sinceLastElement += text.length;
      if (sinceLastElement > LIMITS.rowBytes) {
        throw new Unreadable('long-cell', { limit: formatCount(LIMITS.cellCharacters) });
      }
      parser.write(text);
      this.parsedBytes += text.length;
      yield;
    }
    parser.close();
  }

  /** For a part whose contents the handlers keep in memory. */
  async parseWhole(part: string, handlers: XmlHandlers): Promise<void> {
    if (this.entry(part).uncompressedSize > LIMITS.heldWorkbookPartBytes) {
      throw new Unreadable('much-workbook-text', { size: formatMegabytes(LIMITS.heldWorkbookPartBytes) });
    }
    const pieces = this.parse(part, handlers);
    while (!(await pieces.next()).done);
  }

  close(): void {
    this.zip.close();
  }
}
