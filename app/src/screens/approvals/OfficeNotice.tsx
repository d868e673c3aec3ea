import type { Approval } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { dateText } from '../../strings/format';

/**
 * How many of the applicant's office would be away. Leave that went to another officer is not in the count, so it
 * never says that nobody is. A copy kept for reading offline has no count of the staff.
 */
export function OfficeNotice({ approval: { application, sameOffice, staffAway } }: { approval: Approval }) {
  const { t } = useTranslation();
  const { approved, pending } = sameOffice;
  const withOthersOn =
    staffAway && staffAway.away > 1 && application.fromDate !== application.toDate && staffAway.on;
  const text = staffAway ? t('staff.away', staffAway) : t('staff.approved', { count: approved });
  const detail = [
    withOthersOn && t('staff.on', { date: dateText(withOthersOn) }),
    pending > 0 && t('staff.asking', { count: pending }),
    staffAway && t('staff.counted'),
  ];
  return (
    <Notice
      tone={approved + pending > 0 ? 'warning' : 'plain'}
      text={staffAway || approved > 0 ? text : t('staff.noneApproved')}
      detail={detail.filter(Boolean).join(' ') || undefined}
    />
  );
}
