export const formatCount = (count: number): string => count.toLocaleString('en-IN');

/** Text from a file or the database must not move the cursor, or pass for a line of the report. */
export const printable = (line: string): string =>
  line.replace(/\p{Cc}/gu, (character) =>
    character === '\n' ? '\\n' : `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`,
  );

export const counted = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
