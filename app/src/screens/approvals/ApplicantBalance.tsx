import {
  type Approval,
  type Balance,
  chargesByYear,
  type LeaveApplication,
  toDays,
  toTenths,
} from '@employee-records/core';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { takesOwnBalance, takesText, usableText } from '../../strings/days';
import { leaveTypeText } from '../../strings/format';
import { LabelledFigure } from '../balances/LabelledFigure';

/** Says what the figure is already net of: this application, other pending ones, both or neither. */
function labelOf({ year, pending }: Balance, leave: LeaveApplication): string {
  const own =
    leave.status === 'pending' ? chargesByYear(leave).find((charge) => charge.year === year) : undefined;
  const count = toDays(toTenths(pending) - (own?.tenths ?? 0));
  if (leave.status === 'pending' || leave.status === 'approved')
    return t(count > 0 ? 'approvals.availableAfterAll' : 'approvals.availableAfter', { year, count });
  return t(count > 0 ? 'approvals.availableAfterPending' : 'approvals.availableNow', { year, count });
}

export function ApplicantBalance({
  approval: { application, balances, takenBefore },
}: {
  approval: Approval;
}) {
  useTranslation();
  if (application.kind === 'tour') return null;
  if (takenBefore !== null)
    return (
      <LabelledFigure
        label={t('approvals.takenBefore', { type: leaveTypeText(application) })}
        days={takenBefore}
      />
    );

  const fromAnother =
    balances.length > 0 &&
    !takesOwnBalance(application) &&
    ['pending', 'approved'].includes(application.status);
  return (
    <>
      {fromAnother && <Text variant="smallStrong">{takesText(application, balances)}</Text>}
      {balances.map((balance) => (
        <LabelledFigure key={balance.year} label={labelOf(balance, application)} days={balance.available} />
      ))}
      {balances.map(usableText).map(
        (text) =>
          text && (
            <Text key={text} variant="small">
              {text}
            </Text>
          ),
      )}
    </>
  );
}
