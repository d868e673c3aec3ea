import { balancesCharged, type IsoDate, type LeaveFacts, type Refusal, yearOf } from '@employee-records/core';
import { t } from 'i18next';
import { helpContact } from '../../strings/department';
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
      const { year } = refusal;
      const balance = leave && balancesCharged(leave).find((held) => held.year === year);
      if (!balance) return { detail: t('balances.noneForYear', { year }) };
      if (balance.usable < balance.available) return { detail: t('leave.neededLater', { year }) };
      return year === yearOf(today) ? {} : { detail: t('leave.shortYear', { year }) };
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
