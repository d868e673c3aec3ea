import {
  isIsoDate,
  type Kind,
  KINDS,
  type Section,
  SECTIONS,
  type Status,
  STATUSES,
} from '@employee-records/core';
import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '../screens/routes';

const withKind = (path: string) => ({
  path,
  parse: {
    kind: (text: string): Kind => KINDS.find((kind) => kind === text) ?? 'leave',
    status: (text: string): Status => STATUSES.find((status) => status === text) ?? 'pending',
  },
});

const tabs = Object.fromEntries(SECTIONS.map((section) => [section, section])) as Record<Section, string>;

/** Addresses for the browser's Back, reload and bookmarks. The phone app takes no outside links. */
export const linking: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: 'Home',
    screens: {
      SignIn: 'sign-in',
      FirstPassword: 'first-password',
      Home: 'home',
      Account: 'profile',
      Password: 'password',
      Balances: 'balances',
      Ledger: { path: 'balances/:type/:year', parse: { year: Number } },
      Applications: withKind('my/:kind'),
      Application: withKind('my/:kind/:id'),
      NewLeave: 'apply/leave',
      NewTour: 'apply/tour',
      Approvals: withKind('approvals'),
      Review: withKind('approvals/:kind/:id'),
      Away: { path: 'away', parse: { date: (text) => (isIsoDate(text) ? text : undefined) } },
      News: 'news',
      Book: { path: 'service-book', screens: tabs },
      BookSearch: 'search',
      BookQueries: 'book-reports',
      Office: 'office/:page?/:id?',
    },
  },
};

/** A clerk's bookmark outlasts signing in. No other address does: it may be the last person's record. */
export const openedAtDesk = Platform.OS === 'web' && location.pathname.startsWith('/app/office');
