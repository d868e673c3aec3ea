/**
 * The sentences are kept by topic, each in groups:
 * - `faults` say why something is refused, and `notes` what else the office should know.
 * - `fields` name the values that a preview shows.
 * - `[[name]]` in a sentence is a remedy, which the desk and the command line word apart. One that is missing
 *   is left unsaid.
 */
export type Translated<Topic> = {
  [Group in Exclude<keyof Topic, 'commandLineRemedies'>]: Record<keyof Topic[Group], string>;
};

type AllOf<Union> = (Union extends unknown ? (one: Union) => void : never) extends (all: infer All) => void
  ? All
  : never;

/** One group of every topic, together. */
export const gather = <Topic, Group extends keyof Topic>(
  topics: Topic[],
  group: Group,
): AllOf<Topic[Group]> => Object.assign({}, ...topics.map((topic) => topic[group]));
