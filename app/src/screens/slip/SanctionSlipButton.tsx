import type { Application } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { PrintButton } from '../../components/PrintButton';
import { useHeldApplications } from '../../store/applications';
import { useLeaveAccount } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { useMe } from '../../store/session/profile';
import { useBookings } from '../applications/useApplicant';
import { slipPaper } from './slipPaper';

/** For the applicant's own leave or tour, once it has been approved. */
export function SanctionSlipButton({ application }: { application: Application }) {
  const { t } = useTranslation();
  const [employee, account, today] = [useMe().data?.employee, useLeaveAccount().data, useToday()];
  const bookings = useBookings();
  const { checkedAt } = useHeldApplications(application.kind);
  const sanctioned = application.status === 'approved' || application.status === 'cancelled';
  if (!sanctioned || !employee || !account || !today || !checkedAt) return null;
  const records = { employee, account, bookings, today, checkedAt };
  return <PrintButton label={t('sanction.print')} paper={() => slipPaper(application, records)} />;
}
