import {
  importWords,
  message,
  type Cause,
  type FaultCode,
  type ImportFault,
  type Origin,
  type ValuesFor,
} from '@employee-records/core/import-messages';
import { LIMITS } from './limits.js';

export const words = importWords('en', 'command-line');

export type { Cause };
export type FaultDetail = Cause & Partial<Pick<ImportFault, 'row' | 'column' | 'heading' | 'value'>>;

/** Ends the reading of one file or sheet. The others are still checked. */
export class Unreadable<Code extends FaultCode = FaultCode> extends Error {
  readonly fault: FaultDetail;

  constructor(code: Code, ...values: ValuesFor<Code>) {
    super(code);
    this.fault = message(code, ...values);
  }

  atRow(row: number): this {
    this.fault.row = row;
    return this;
  }
}

const SHOWN_CHARACTERS = 80;

export function abridge(value: string): string {
  if (value.length <= SHOWN_CHARACTERS) return value;
  return `${[...value.slice(0, SHOWN_CHARACTERS + 1)].slice(0, -1).join('')}…`;
}

export const quoted = (text: string): string => `"${abridge(text)}"`;

/** The first few of `total` things, and how many more there are, in a form that needs no translating. */
export function firstFew(items: string[], total = items.length): string[] {
  const named = items.slice(0, LIMITS.named);
  return total > named.length ? [...named, `… +${total - named.length}`] : named;
}

/** Counts every fault, and keeps the first few in file and row order, whichever check found them. */
export class FaultLog {
  count = 0;
  private readonly origins: Origin[] = [];
  private readonly kept: { part: number; fault: ImportFault }[] = [];

  /** Gives the number by which staged rows and faults refer to a file or sheet. */
  register(origin: Origin): number {
    return this.origins.push({ file: origin.file, sheet: origin.sheet }) - 1;
  }

  origin(part: number): Origin {
    const origin = this.origins[part];
    if (!origin) throw new Error(`No file was registered as part ${part}.`);
    return origin;
  }

  add(part: number, { row = null, column = null, heading, value = null, code, values }: FaultDetail): void {
    this.count += 1;
    const position =
      this.kept.findLastIndex(
        (other) => other.part < part || (other.part === part && (other.fault.row ?? 0) <= (row ?? 0)),
      ) + 1;
    if (position >= LIMITS.listed) return;
    const cause = words.say({ code, values });
    const fault = {
      ...this.origin(part),
      row,
      column,
      heading,
      value: value && abridge(value),
      cause,
      code,
      values,
    };
    this.kept.splice(position, 0, { part, fault });
    this.kept.length = Math.min(this.kept.length, LIMITS.listed);
  }

  /** For faults that lie beyond the listed ones, and so were only counted. */
  addUnlisted(count: number): void {
    this.count += count;
  }

  list(): ImportFault[] {
    return this.kept.map(({ fault }) => fault);
  }
}
