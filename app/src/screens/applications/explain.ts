import { balancesCharged, type IsoDate, type LeaveFacts, type Refusal, yearOf } from '@employee-records/core';
import { t } from 'i18next';
import { helpContact } from '../../strings/department';
import { daysText, leaveTypeText } from '../../strings/format';
import type { useStack } from '../routes';

interface Context {
  today: IsoDate;
  leave: LeaveFacts | undefined;
  navigation: ReturnType<typeof useStack>;
}

/** What goes under a refusal's sentence: the year it is about, whom to ask, or a way to the conflict. */
export function explain(refusal: Refusal | undefined, { today, leave, navigation }: Context) {
  switch (refusal?.code) {
    case 'insufficient-balance': {
      const { year, available, inBalance, untilJune } = refusal;
      const balance = leave && balancesCharged(leave).find((held) => held.year === year);
      if (!balance) return { detail: t('balances.noneForYear', { year }) };
      const covers = { count: inBalance, type: leaveTypeText(balance.leaveType), days: daysText(available) };
      const neededLater = balance.usable < balance.available;
      const lines = [
        inBalance !== undefined && t('days.covers', covers),
        untilJune && t('leave.shortUntilJune'),
        neededLater && t('leave.neededLater', { year }),
        !neededLater && year !== yearOf(today) && t('leave.shortYear', { year }),
      ];
      return { detail: lines.filter(Boolean).join(' ') || undefined };
    }
    case 'no-reporting-officer':
      return { detail: t('form.noOfficerHelp', { contact: helpContact() }) };
    case 'overlap': {
      const { kind, id } = refusal.conflict;
      return {
        action: {
          label: t('form.viewConflict'),
          onPress: () => navigation.push('Application', { kind, id }),
        },
      };
    }
    default:
      return {};
  }
}
