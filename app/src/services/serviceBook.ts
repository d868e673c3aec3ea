import type { BookChange, BookQuery, BookQueryRequest, ServiceBookEntry } from '@employee-records/core';
import { bookQuery, serviceBook } from '@employee-records/core/replies';
import { type Node, parseTree } from 'jsonc-parser';
import { type Call, json } from './http';

/** A label is `null` when `details` was a bare value, and a value is `null` when it was null or empty. */
export type Detail = [label: string | null, value: string | null];

/** What an entry says. */
export type EntryText = Omit<ServiceBookEntry, 'id' | 'employeeId' | 'details' | 'updatedAt'> & {
  details: Detail[];
};

/** `mark` stands for what it says, and outlasts a rewriting of the book, as its id does not. */
export type BookEntry = EntryText & Pick<ServiceBookEntry, 'id' | 'updatedAt'> & { mark: string };

export type PastEntry = Omit<BookChange, 'before'> & { before: BookEntry };

export interface Book {
  entries: BookEntry[];
  history: PastEntry[];
  queries: BookQuery[];
  canReport: boolean;
}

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

export const readDetails = (source: string): Detail[] => detailsOf(parseTree(source), source);

function checksum(text: string): string {
  let sum = 0;
  for (let index = 0; index < text.length; index++) sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
  return sum.toString(36);
}

function entryOf(
  { id, employeeId, updatedAt, ...said }: ServiceBookEntry,
  node: Node | undefined,
  source: string,
) {
  const text = { ...said, details: detailsOf(member(node, 'details'), source) };
  return { ...text, id, updatedAt, mark: `${said.section}/${checksum(JSON.stringify(text))}` };
}

/**
 * Details are read from the reply's text. `JSON.parse` would move labels such as "2019" to the front,
 * turn 1.50 into 1.5, and round a long account number.
 */
export const wholeBook: Call<Book> = {
  url: '/service-book',
  read(reply) {
    const { items, history = [], queries = [], canReport = false } = json(serviceBook)(reply);
    const tree = parseTree(reply.text);
    const [itemNodes, changeNodes] = [childrenOf(member(tree, 'items')), childrenOf(member(tree, 'history'))];
    return {
      entries: items.map((entry, index) => entryOf(entry, itemNodes[index], reply.text)),
      history: history.map((change, index) => ({
        ...change,
        before: entryOf(change.before, member(changeNodes[index], 'before'), reply.text),
      })),
      queries,
      canReport,
    };
  },
};

export const reportMistake = (data: BookQueryRequest): Call<BookQuery> => ({
  method: 'POST',
  url: '/service-book/queries',
  data,
  read: json(bookQuery),
});
