import { message, type ImportTable } from '@employee-records/core/import-messages';
import { abridge, words } from './faults.js';
import { countRows, createTempTable, locate, reportRows, type Load } from './load.js';

interface Merge {
  table: ImportTable;
  /** The key's columns in the merged table, each with its expression over the staged one. */
  key: Record<string, string>;
  /** What rows with one key must agree on. */
  values: string[];
  /** Those of `values` that are compared without case. */
  codes?: string[];
  /** Further columns of the merged table. */
  extra?: string[];
  /** The key's columns, as a file heads them. */
  keyNames: string[];
}

/** Makes `merged_<table>`, with one row for each key, and reports the rows that disagree about one. */
export async function mergeByKey(load: Load, merge: Merge): Promise<void> {
  const { table, key, values, codes = [], extra = [], keyNames } = merge;
  const expressions = Object.values(key).join(', ');
  const comparable = (column: string) => (codes.includes(column) ? `upper(${column})` : column);
  const selected = [
    ...Object.entries(key).map(([name, expression]) => `${expression} as key_${name}`),
    ...values.map((column) => `min(${column}) as ${column}`),
    ...extra,
  ];
  await createTempTable(
    load,
    `merged_${table}`,
    `select min(place) as place, count(*) > 1 as repeated, ${selected.join(', ')}
     from staged_${table} where (${expressions}) is not null group by ${expressions}`,
  );
  if ((await countRows(load, `merged_${table} where repeated`)) === 0) return;

  const keyColumns = Object.keys(key).map((name) => `key_${name}`);
  for (const column of values) {
    await reportRows<{ firstPlace: number; firstValue: string }>(
      load,
      column,
      `select * from (
         select place, ${column}::text as value, first_value(place) over same as "firstPlace",
           first_value(${column}::text) over same as "firstValue",
           ${comparable(column)} <> first_value(${comparable(column)}) over same as differs
         from staged_${table}
         where ${column} is not null
           and (${expressions}) in (select ${keyColumns.join(', ')} from merged_${table} where repeated)
         window same as (partition by ${expressions} order by place)
       ) compared where differs`,
      ({ place, firstPlace, firstValue }) => {
        const { part, row } = locate(firstPlace);
        const first = { row, other: abridge(firstValue), key: keyNames };
        if (part === locate(place).part) return message('disagrees', first);
        return message('disagrees-elsewhere', { ...first, file: words.origin(load.faults.origin(part)) });
      },
    );
  }
}
