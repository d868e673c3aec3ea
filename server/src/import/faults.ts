import { LIMITS } from './limits.js';

/** A text file, or one sheet of a workbook. */
export interface Origin {
  file: string;
  sheet: string | null;
}

/** Rows are numbered as a spreadsheet shows them: from 1, counting titles, the header and blank rows. */
export interface Fault extends Origin {
  row: number | null;
  column: string | null;
  value: string | null;
  cause: string;
}

export type FaultDetail = Pick<Fault, 'cause'> & Partial<Pick<Fault, 'row' | 'column' | 'value'>>;

/** Ends the reading of one file or sheet. The others are still checked. */
export class Unreadable extends Error {
  constructor(
    cause: string,
    readonly row: number | null = null,
  ) {
    super(cause);
  }
}

const SHOWN_CHARACTERS = 80;

function abridge(value: string): string {
  if (value.length <= SHOWN_CHARACTERS) return value;
  return `${[...value.slice(0, SHOWN_CHARACTERS + 1)].slice(0, -1).join('')}…`;
}

/** Counts every fault, and keeps the first few in file and row order, whichever check found them. */
export class FaultLog {
  count = 0;
  private readonly origins: Origin[] = [];
  private readonly kept: { part: number; fault: Fault }[] = [];

  /** Gives the number by which staged rows and faults refer to a file or sheet. */
  register(origin: Origin): number {
    return this.origins.push({ file: origin.file, sheet: origin.sheet }) - 1;
  }

  origin(part: number): Origin {
    const origin = this.origins[part];
    if (!origin) throw new Error(`No file was registered as part ${part}.`);
    return origin;
  }

  add(part: number, { row = null, column = null, value = null, cause }: FaultDetail): void {
    this.count += 1;
    const position =
      this.kept.findLastIndex(
        (other) => other.part < part || (other.part === part && (other.fault.row ?? 0) <= (row ?? 0)),
      ) + 1;
    if (position >= LIMITS.listed) return;
    const fault = { ...this.origin(part), row, column, value: value && abridge(value), cause };
    this.kept.splice(position, 0, { part, fault });
    this.kept.length = Math.min(this.kept.length, LIMITS.listed);
  }

  /** For faults that lie beyond the listed ones, and so were only counted. */
  addUnlisted(count: number): void {
    this.count += count;
  }

  list(): Fault[] {
    return this.kept.map(({ fault }) => fault);
  }
}

export const describeOrigin = ({ file, sheet }: Origin): string =>
  sheet === null ? file : `${file}, sheet "${sheet}"`;
