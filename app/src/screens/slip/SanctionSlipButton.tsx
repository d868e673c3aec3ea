import type { Application } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { PrintButton } from '../../components/PrintButton';
import { useHeldApplications } from '../../store/applications';
import { useMe } from '../../store/session/profile';
import { slipPaper } from './slipPaper';

/** For the applicant's own leave or tour, once it has been approved. */
export function SanctionSlipButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const employee = useMe().data?.employee;
  const { checkedAt } = useHeldApplications(application.kind);
  const sanctioned = application.status === 'approved' || application.status === 'cancelled';
  if (!sanctioned || !employee || !checkedAt) return null;
  return <PrintButton label={t('slip.print')} paper={() => slipPaper(application, employee, checkedAt)} />;
}
