import type { english } from './en';

type English = typeof english;

/** What every language must have. */
export type Sentences = { [Group in keyof English]: Record<keyof English[Group], string> };

export type FaultCode = keyof English['faults'];
export type NoteCode = keyof English['notes'];

type Wording = English['faults'] & English['notes'];

export type MessageValue = string | number | string[];

/** A sentence in no language yet. The values `table` and `otherTable` are ids, which are translated too. */
export interface Message<Code extends keyof Wording = keyof Wording> {
  code: Code;
  values: Record<string, MessageValue>;
}

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** The values that a code's sentence needs, as the rest of a function's parameters. */
export type ValuesFor<Code extends keyof Wording> = [Placeholders<Wording[Code]>] extends [never]
  ? []
  : [values: Record<Placeholders<Wording[Code]>, MessageValue>];

export function message<Code extends keyof Wording>(code: Code, ...[values]: ValuesFor<Code>): Message<Code> {
  return { code, values: values ?? {} };
}

/** Why a file, a row or a value is refused. */
export type Cause = Message<FaultCode>;
