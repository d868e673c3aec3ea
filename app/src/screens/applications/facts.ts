import type { Application } from '@employee-records/core';
import { t } from 'i18next';
import type { Fact } from '../../components/Facts';
import { lengthText, rangeText, rupeesText } from '../../strings/format';

/** Every field of an application but its type or title, as label and value rows. */
export function factsOf(application: Application): Fact[] {
  const when: Fact[] = [
    [t('application.dates'), rangeText(application)],
    [t('application.days'), lengthText(application)],
  ];
  if (application.kind === 'tour') {
    const { destination, purpose, mode, estimatedCost } = application;
    return [
      [t('tour.destination'), destination],
      ...when,
      [t('tour.purpose'), purpose],
      [t('tour.mode'), t(`tour.modes.${mode}`)],
      [t('tour.cost'), estimatedCost === null ? null : rupeesText(estimatedCost)],
    ];
  }
  return [
    ...when,
    [t('application.daysRestored'), application.daysRestored?.toString() ?? null],
    [t('leave.reason'), application.reason],
    [t('leave.address'), application.leaveAddress],
    [t('leave.contact'), application.contact],
  ];
}
