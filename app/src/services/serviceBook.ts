import type { BookQuery, BookQueryRequest, ServiceBookEntry } from '@employee-records/core';
import { bookQuery, serviceBook } from '@employee-records/core/replies';
import { type Node, parseTree } from 'jsonc-parser';
import { type Call, json } from './http';

/** A label is `null` when `details` was a bare value, and a value is `null` when it was null or empty. */
export type Detail = [label: string | null, value: string | null];

export type BookEntry = Omit<ServiceBookEntry, 'details' | 'employeeId'> & { details: Detail[] };

const childrenOf = (node: Node | undefined) => node?.children ?? [];
const member = (object: Node | undefined, name: string) =>
  childrenOf(object).find((property) => childrenOf(property)[0]?.value === name)?.children?.[1];

function detailsOf(node: Node | undefined, source: string): Detail[] {
  if (node?.type === 'object') {
    return childrenOf(node).map(({ children: [label, value] = [] }) => [
      String(label?.value),
      valueText(value, source),
    ]);
  }
  const value = valueText(node, source);
  return value === null ? [] : [[null, value]];
}

/** Text as written. A list or an object becomes a line for each of its parts. */
function valueText(node: Node | undefined, source: string): string | null {
  if (!node || node.type === 'null') return null;
  if (node.type === 'string') return String(node.value) || null;
  if (node.type === 'array')
    return (
      childrenOf(node)
        .flatMap((item) => valueText(item, source) ?? [])
        .join('\n') || null
    );
  if (node.type !== 'object') return source.slice(node.offset, node.offset + node.length);
  return (
    detailsOf(node, source)
      .map(([label, value]) => `${label}: ${value ?? '—'}`)
      .join('\n') || null
  );
}

/**
 * Details are read from the reply's text. `JSON.parse` would move labels such as "2019" to the front,
 * turn 1.50 into 1.5, and round a long account number.
 */
export const wholeBook: Call<BookEntry[]> = {
  url: '/service-book',
  read(reply) {
    const { items } = json(serviceBook)(reply);
    const nodes = childrenOf(member(parseTree(reply.text), 'items'));
    return items.map(({ employeeId, ...entry }, index) => ({
      ...entry,
      details: detailsOf(member(nodes[index], 'details'), reply.text),
    }));
  },
};

export const reportMistake = (data: BookQueryRequest): Call<BookQuery> => ({
  method: 'POST',
  url: '/service-book/queries',
  data,
  read: json(bookQuery),
});
