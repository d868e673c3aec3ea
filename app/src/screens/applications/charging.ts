import { type Balance, chargesByYear, type LeaveType, type Span, toDays } from '@employee-records/core';
import { t } from 'i18next';
import { leaveTypeText } from '../../strings/format';

/** For leave that is charged to another type's balance. */
export function takesText(span: Span, chargedTo: LeaveType): string {
  const tenths = chargesByYear(span).reduce((sum, charge) => sum + charge.tenths, 0);
  return t('leave.takes', { count: toDays(tenths), type: leaveTypeText(chargedTo) });
}

/** Why a year's days cannot all be applied for, where that is so. */
export const usableText = ({ year, usable, available }: Balance): string | undefined =>
  usable < available ? t('leave.usable', { year, usable, available }) : undefined;
