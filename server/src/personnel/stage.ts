import { setImmediate } from 'node:timers/promises';
import { IMPORT_TABLES, type ImportTable, type Origin } from '@employee-records/core/import-messages';
import { rowEncoder } from './encode.js';
import { Unreadable } from './faults.js';
import { KINDS } from './kinds.js';
import type { NamedType } from './leave-types/names.js';
import { LIMITS } from './limits.js';
import { note, ROWS_PER_PART, type Load, type StagedSheet } from './load.js';
import { capacityOf } from './capacity.js';
import { RowNotes } from './row-notes.js';
import type { GivenRows, Intake, Part, Supply } from './rows.js';

/** Another clerk's form asks the database a hundred times, and each answer waits for one stretch of these rows. */
const ROWS_AT_A_STRETCH = 50;

function stagedColumns(table: ImportTable): string[] {
  const { columns, reshaped } = KINDS[table];
  return [
    'place bigint',
    ...columns.map(({ name, type = 'text' }) => `${name} ${type}`),
    ...(reshaped?.columns ?? []).map((name) => `${name} text`),
  ];
}

function openPart(load: Load, capacity: Intake['capacity'], origin: Origin): Part {
  const part = load.faults.register(origin);

  function giveUp({ fault }: Unreadable): void {
    load.faults.add(part, fault);
    load.readInFull = false;
  }

  async function stage({ batches, ...given }: GivenRows): Promise<void> {
    const staged: StagedSheet = { ...origin, ...given, part, rows: 0 };
    load.sheets.push(staged);
    const notes = new RowNotes();
    const encode = rowEncoder(staged, {
      thisYear: load.options.thisYear,
      notes,
      report: (fault) => load.faults.add(part, fault),
    });

    // A fault in the file ends the lines and not the COPY, whose failure would abort the transaction.
    async function* lines() {
      try {
        for await (const batch of batches) {
          let text = '';
          for (const row of batch) {
            text += `${part * ROWS_PER_PART + row.number}\t${encode(row)}\n`;
            if (++staged.rows % ROWS_AT_A_STRETCH === 0) await setImmediate();
          }
          capacity.bytes -= text.length;
          if (capacity.bytes < 0) throw capacity.refusal;
          if (text) yield text;
        }
      } catch (error) {
        if (!(error instanceof Unreadable)) throw error;
        giveUp(error);
      }
    }
    await load.transaction.copyFrom(`staged_${given.table}`, lines());
    for (const noted of notes.list()) note(load, noted, origin);
  }

  return {
    stage,
    giveUp,
    fault: (fault) => load.faults.add(part, fault),
    note: (noted) => note(load, noted, origin),
  };
}

const stagedAndStoredTypes = `
  select distinct on (1) upper(code) as code, name, name_hi from (
    select code, name, name_hi, place from staged_leave_types where (code, name) is not null
    union all select code, name, name_hi, null from leave_types
  ) types order by 1, place limit ${LIMITS.leaveTypes}`;

/** Streams the rows into a temporary table for each kind, `staged_<table>`, checking each cell on the way. */
export async function stageRows(load: Load, supply: Supply): Promise<void> {
  const { transaction } = load;
  const forEachTable = (statement: (table: ImportTable) => string) =>
    transaction.script(IMPORT_TABLES.map(statement).join(';'));
  await forEachTable((table) => `create temp table staged_${table} (${stagedColumns(table)}) on commit drop`);
  const capacity = await capacityOf(transaction);
  await supply({
    capacity,
    thisYear: load.options.thisYear,
    open: (origin) => openPart(load, capacity, origin),
    leaveTypes: () => transaction.query<NamedType>(stagedAndStoredTypes),
  });
  await forEachTable((table) => `analyze staged_${table}`);
}
