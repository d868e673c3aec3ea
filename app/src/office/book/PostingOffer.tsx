import { type Employee, isSameOffice } from '@employee-records/core';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { WRITTEN } from '../../screens/service-book/translated';
import type { Detail } from '../../store/service-book';
import { useOverview, useToday } from '../store';
import { t } from '../strings';
import { AddEntryDialog } from './entryDialogs';

/** After a change of designation or office, offers the entry that goes with it. */
export function PostingOffer({ before, after }: { before: Employee; after: Employee }) {
  // The person's page is read again once the change is saved, and `before` may move on with it.
  const [{ designation, office }] = useState(before);
  const [open, setOpen] = useState(false);
  const today = useToday();
  const keepsBooks = useOverview().data?.books;
  if (!keepsBooks || (designation === after.designation && isSameOffice(office, after.office))) return null;
  const details: Detail[] = [
    [WRITTEN.designation, after.designation],
    [WRITTEN.office, after.office],
    [WRITTEN.orderNumber, null],
  ];
  return (
    <>
      <Notice
        tone="plain"
        text={t('keeping.postingOffer')}
        action={{ label: t('keeping.postingAdd'), onPress: () => setOpen(true) }}
      />
      {open && (
        <AddEntryDialog
          personId={after.id}
          draft={{ section: 'service', title: WRITTEN.posting, fromDate: today, details }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
