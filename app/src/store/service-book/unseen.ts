// What is new in the book since the person last looked. A mark begins with its topic: a section, or `answers`.
import type { BookQuery, Section } from '@employee-records/core';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import type { State, Thunk } from '..';
import { useAppDispatch, useAppSelector } from '../hooks';
import { type Book, bookTopic, type PastEntry } from '.';
import { bookSeen } from './seen';

export type NewsTopic = Section | 'answers';

export const markOfRemoval = ({ id, before }: PastEntry) => `${before.section}/removed/${id}`;
export const markOfAnswer = ({ id }: BookQuery) => `answers/${id}`;
export const isAbout = (topic: NewsTopic) => (mark: string) => mark.startsWith(`${topic}/`);

const marksIn = ({ entries, history, queries }: Book) => [
  ...entries.map(({ mark }) => mark),
  ...history.filter(({ change }) => change === 'removed').map(markOfRemoval),
  ...queries.filter(({ status }) => status !== 'open').map(markOfAnswer),
];

/** Reads only what is already in memory, so that Home does not wait for the book. */
const selectMarks = createSelector(
  (state: State) => bookTopic.select(state).data?.value,
  (book) => book && marksIn(book),
);

const selectUnseen = createSelector(
  [selectMarks, (state: State) => state.bookSeen.marks],
  (marks = [], seen = marks) => {
    const known = new Set(seen);
    return marks.filter((mark) => !known.has(mark));
  },
);

const markSeen =
  (topic?: NewsTopic): Thunk =>
  (dispatch, getState) => {
    const stillUnseen = new Set(selectUnseen(getState()).filter((mark) => topic && !isAbout(topic)(mark)));
    const marks = selectMarks(getState());
    if (marks) dispatch(bookSeen.actions.saw(marks.filter((mark) => !stillUnseen.has(mark))));
  };

/** The first download on a device marks nothing. */
export function useUnseen(): string[] {
  const dispatch = useAppDispatch();
  const firstDownload = useAppSelector((state) => !state.bookSeen.marks && selectMarks(state) !== undefined);
  useEffect(() => void (firstDownload && dispatch(markSeen())), [dispatch, firstDownload]);
  return useAppSelector(selectUnseen);
}

/** For the screen that shows a topic: its marks count as seen once it is in view, and stay on it until it closes. */
export function useSeeing(topic: NewsTopic, inView: boolean): string[] {
  const dispatch = useAppDispatch();
  const unseen = useUnseen().filter(isAbout(topic));
  const [shown, setShown] = useState<string[]>([]);
  if (unseen.some((mark) => !shown.includes(mark))) setShown([...new Set([...shown, ...unseen])]);
  const due = inView && unseen.length > 0;
  useEffect(() => void (due && dispatch(markSeen(topic))), [dispatch, due, topic]);
  return shown;
}
