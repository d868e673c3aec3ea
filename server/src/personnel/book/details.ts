// SQL about an entry's details, each given as JSON text. A label is the same whatever its case.
import { APPLICATION_NUMBER } from './columns.js';

/** A direct writer can store JSON that PostgreSQL cannot take apart: a NUL, or half a surrogate pair. */
const isOpaque = (details: string) =>
  String.raw`regexp_replace(${details}, '\\ud[89ab]..\\ud[c-f]..', '', 'gi') ~* '\\u(0000|d[89a-f])'`;

/** A bare value gets the label under which the app shows it. */
const asObject = (details: string) => String.raw`case
  when ${isOpaque(details)} or ${details} ~ '^\s*null' then '{}'
  when ${details} ~ '^\s*\{' then ${details}
  else '{"Details":' || ${details} || '}' end::json`;

/** Rows of `label`, its `key`, its JSON `value` and that as `text`, and `nth`. */
export const detailRows = (details: string): string => `(
  select label, lower(btrim(label)) as key, value::text, value #>> '{}' as text, nth
  from json_each(${asObject(details)}) with ordinality detail (label, value, nth))`;

/** As jsonb, in which the number 5 and the text "5" are one. */
export const detailValues = (details: string): string =>
  `(select coalesce(jsonb_object_agg(key, text), '{}') from ${detailRows(details)} detail)`;

/** The stored details in their order, with the given ones changed or added. */
export const mergedDetails = (stored: string, given: string, removed = `'{}'::text[]`): string => `(
  select concat('{', string_agg(
    to_json(coalesce(was.label, now.label))::text || ':' ||
      case when now.key is null or now.text = was.text then was.value else now.value end,
    ',' order by was.nth, now.nth), '}')
  from (select * from ${detailRows(stored)} detail where label <> all(${removed})) was
  full join ${detailRows(given)} now using (key))`;

/** One detail's text or number, found without taking the JSON apart. `label` is a regular expression. */
export const detailText = (details: string, label: string): string =>
  String.raw`btrim(substring(${details} from '(?i)"(?:${label})"\s*:\s*("[^"]+"|[\d.]+)'), '"')`;

export const applicationNumberIn = (details: string): string => detailText(details, APPLICATION_NUMBER);

export const ORDER_LABEL = '(?:[^"]* )?(?:order|आदेश)(?: ?(?:no|num|सं|क्र|नं)[^"]*)?';
