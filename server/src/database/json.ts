/** Rows as one list for each column. */
export type Columns<Row> = { [Field in keyof Row]: Row[Field][] };

/**
 * SQL for the rows of `select columns from…` as one value, a `Columns`. PostgreSQL writes lists as JSON
 * several times faster than it writes objects.
 */
export function asColumns(columns: Record<string, string>, from: string): string {
  const lists = Object.fromEntries(
    Object.keys(columns).map((field) => [field, `coalesce(array_agg("${field}"), '{}')`]),
  );
  return `(select ${jsonObject(lists)} from (select ${selectList(columns)} ${from}) rows)`;
}

/** SQL for a JSON list of the rows of `select columns from…`. */
export const jsonRows = (columns: Record<string, string>, from: string): string =>
  `(select coalesce(json_agg(item), '[]') from (select ${selectList(columns)} from ${from}) item)`;

export const selectList = (columns: Record<string, string>): string =>
  Object.entries(columns)
    .map(([field, value]) => `${value} as "${field}"`)
    .join(', ');

export function rowAt<Row>(columns: Columns<Row>, index: number): Row {
  const row: Partial<Row> = {};
  for (const field in columns) row[field] = columns[field][index];
  return row as Row;
}

export const jsonObject = (columns: Record<string, string>): string =>
  `json_build_object(${Object.entries(columns)
    .map(([field, value]) => `'${field}', ${value}`)
    .join(', ')})`;

/** SQL for a timestamp as the API writes it. The session's time zone is UTC. */
export const isoInstant = (value: string): string => `to_char(${value}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
