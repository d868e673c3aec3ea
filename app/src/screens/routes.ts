import type { IsoDate, Kind, Section, Status } from '@employee-records/core';
import { type NavigatorScreenParams, useIsFocused, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import { useEffect } from 'react';

export type BookTabs = Record<Section, { entry?: string } | undefined>;

export type Routes = {
  SignIn: undefined;
  FirstPassword: undefined;
  Home: undefined;
  Account: undefined;
  Password: undefined;
  Balances: undefined;
  Ledger: { type: string; year: number };
  Applications: { kind: Kind };
  Application: { kind: Kind; id: string };
  /** `follows` is the id of an application to extend, or to make again. */
  NewLeave: { type?: string; follows?: string } | undefined;
  NewTour: { follows?: string } | undefined;
  Approvals: { kind?: Kind; status?: Status; list?: 'forwarded' } | undefined;
  Review: { kind: Kind; id: string };
  Away: { date?: IsoDate } | undefined;
  News: undefined;
  Book: NavigatorScreenParams<BookTabs> | undefined;
  BookSearch: undefined;
  BookQueries: undefined;
  Office: { page?: string; id?: string; q?: string } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<StackNavigationProp<Routes>>();

export const FORM_ROUTE = { leave: 'NewLeave', tour: 'NewTour' } as const;

/** Goes back once a write has left nothing to do on the screen. */
export function useBackWhen(finished: boolean): void {
  const navigation = useStack();
  const focused = useIsFocused();
  useEffect(() => {
    if (finished && focused) navigation.goBack();
  }, [finished, focused, navigation]);
}
