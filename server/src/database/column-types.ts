const BIGINT = 20;
const DATE = 1082;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;

/**
 * How both drivers read columns. A date stays `YYYY-MM-DD` text, which no time zone can move, and a
 * timestamp becomes ISO 8601 in UTC.
 */
export const columnParsers: Record<number, (text: string) => unknown> = {
  [BIGINT]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
  [TIMESTAMPTZ]: (text) => new Date(text).toISOString(),
};

/** Whoever waited for a lock must then see what its holder wrote, which stricter isolation would hide. */
export const sessionSettings = `
  set timezone = 'UTC'; set datestyle = 'ISO, YMD'; set default_transaction_isolation = 'read committed';`;
