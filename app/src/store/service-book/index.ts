import { wholeBook } from '../../services/serviceBook';
import { api, revalidating } from '../api';
import { useSyncOnOpening } from '../source';
import { freshen, keptRead, useKept } from '../topics';

export type * from '../../services/serviceBook';

const { book } = api.injectEndpoints({
  endpoints: (build) => ({ book: build.query({ queryFn: revalidating(wholeBook) }) }),
}).endpoints;

export const bookTopic = keptRead(book, undefined, { late: true });

export const checkBook = freshen(bookTopic);

export const useBookCheckOnOpening = () => useSyncOnOpening(checkBook);

export function useBook() {
  const source = useKept(bookTopic);
  return { ...source, data: source.data?.value };
}
