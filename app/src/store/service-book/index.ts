import { type BookEntry, wholeBook } from '../../services/serviceBook';
import { api } from '../api';
import { load, useSource } from '../source';

export type { BookEntry, Detail } from '../../services/serviceBook';

const { book } = api.injectEndpoints({
  endpoints: (build) => ({ book: build.query<BookEntry[], undefined>({ query: () => wholeBook }) }),
}).endpoints;

export const refreshBook = load(book, undefined);

export const useBook = () => useSource(book.useQuery(undefined), refreshBook);
