import type { Application } from '@employee-records/core';
import { t } from 'i18next';
import type { Write } from '../services/records';
import { applicationTitle, daysText, rangeText } from '../strings/format';
import { queries } from './queries';
import { refreshAfter } from './refresh';
import type { Thunk } from './types';

/** What to tell the person when their write has gone through. */
export function outcomeText(application: Application | null): string {
  if (!application) return t('outcome.deleted');
  const values = {
    name: application.approver.name,
    title: applicationTitle(application),
    dates: rangeText(application),
  };
  if (application.status === 'pending') return t('outcome.submitted', values);
  if (application.status !== 'cancelled') return t(`outcome.${application.status}`, values);
  if (application.kind === 'tour') return t('outcome.cancelled');
  return t('outcome.restored', { days: daysText(application.daysRestored ?? 0) });
}

/** Shows the server's word on an application at once (`null`: deleted), and fetches what follows from it. */
export const adopt =
  ({ type, kind, id: target }: Write, application: Application | null): Thunk =>
  (dispatch) => {
    const id = application?.id ?? target ?? '';
    const { updateQueryData } = queries.util;
    const mine = type !== 'decide';
    if (mine) {
      dispatch(
        updateQueryData('applications', kind, (items) => {
          const known = items.find((item) => item.id === id);
          if (!application) return items.filter((item) => item !== known);
          if (!known) items.unshift(application);
          // The reply to a repeated request is the first one again, which may be older than the list.
          else if (known.version < application.version) Object.assign(known, application);
          return items;
        }),
      );
    } else {
      dispatch(
        updateQueryData(
          'review',
          { kind, id },
          (review) => review && application && { ...review, application },
        ),
      );
      if (application?.status !== 'pending') {
        dispatch(
          updateQueryData('approvals', { kind, status: 'pending' }, ({ pages }) => {
            for (const page of pages) page.items = page.items.filter((item) => item.application.id !== id);
          }),
        );
      }
    }
    void dispatch(refreshAfter({ kind, mine }));
  };
