import { Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import type { Row } from '../sheet.js';
import { textDamage } from '../../personnel/cell-text.js';
import { missingColumns, type Header, type HeaderOptions } from './columns.js';
import { candidatesIn, isSerialHeading, listed, readingsOf, strangersIn } from './header.js';
import { isKnownHeading, readsAs } from './headings.js';
import { isOneOf } from '@employee-records/core/typed-values';
import { employeeCode, TABLES } from './tables.js';
import { LEAVE_NAMES } from '../../personnel/leave-types/names.js';

const namesLeave = isOneOf(LEAVE_NAMES.flat());

/** How many of the table's columns the row has. A name and an office, or people's codes, suggest no holidays. */
function likeness(header: Header): number {
  const found = header.columns.filter(({ index }) => index >= 0);
  const isOfPeople =
    found[0]?.column.name !== 'date' || header.others.some((other) => readsAs(other, employeeCode));
  return header.table.id === 'holidays' && isOfPeople ? 0 : found.length;
}

function whatItLacks(header: Header, hasLeaveTypes: boolean): Unreadable {
  const lack = { table: header.table.id, columns: missingColumns(header) };
  const unknown = header.others.filter((other) => !isSerialHeading(other));
  if (lack.columns.length === 0)
    return new Unreadable('unclear-holidays', { headings: listed(strangersIn(header)) });
  if (unknown.length === 0) return new Unreadable('missing-columns', lack);
  if (!hasLeaveTypes && unknown.some(({ label }) => namesLeave(label))) return new Unreadable('no-types');
  return new Unreadable('unknown-headings', { ...lack, headings: listed(unknown) });
}

/** The refusal for a sheet with no header, which names the table that one of its rows came closest to. */
export function noHeaderIn(rows: Row[], options: HeaderOptions, hasLeaveTypes: boolean): Unreadable {
  const candidates = [...candidatesIn(rows)];
  const [closest] = candidates
    .flatMap((candidate) => readingsOf(candidate, options).map((header) => ({ row: candidate.row, header })))
    .filter(({ header }) => likeness(header) >= 2)
    .sort(
      ({ header: a }, { header: b }) =>
        likeness(b) - likeness(a) || missingColumns(a).length - missingColumns(b).length,
    );
  const widest = candidates
    .map(({ headings }) => headings.filter(({ label }) => label))
    .reduce((a, b) => (b.length > a.length ? b : a));

  const damage = (closest?.header.headings ?? widest)
    .map(({ label }) => textDamage(label, true))
    .find(Boolean);
  if (damage) return new Unreadable(damage);
  if (closest) return whatItLacks(closest.header, hasLeaveTypes).atRow(closest.row);
  return new Unreadable('no-header', {
    limit: LIMITS.rowsAboveHeader,
    columns: TABLES.employees.columns.flatMap(({ name, optional }) => (optional ? [] : [name])),
    headings: listed(widest.length > 1 ? widest.filter((heading) => !isKnownHeading(heading)) : widest),
  });
}
