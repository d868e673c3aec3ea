import { useRoute } from '@react-navigation/native';
import { type Routes, type ScreenProps, useStack } from '../screens/routes';

export const PAGES = [
  'to-do',
  'people',
  'slips',
  'credit',
  'holidays',
  'leave-types',
  'upload',
  'reports',
  'log',
] as const;
export type PageName = (typeof PAGES)[number];

/** Where in the desk the clerk is. It is all in the address, so Back, reload and bookmarks work. */
export function usePlace() {
  const navigation = useStack();
  const params: Routes['Office'] = useRoute<ScreenProps<'Office'>['route']>().params;
  return {
    page: PAGES.find((page) => page === params?.page) ?? 'to-do',
    id: params?.id,
    q: params?.q ?? '',
    open: (page: PageName, id?: string) => navigation.push('Office', { page, id }),
    keepSearch: (q: string) => navigation.setParams({ q: q || undefined }),
  };
}
