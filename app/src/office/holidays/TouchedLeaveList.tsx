import type { TouchedLeave } from '@employee-records/core/office';
import { Checkbox } from '../../components/form/Checkbox';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useMe } from '../../store/session/profile';
import { daysText, rangeText } from '../../strings/format';
import { PagedTable } from '../parts/Table';
import { personText, t } from '../strings';

interface Props {
  touched: TouchedLeave[];
  /** The ids of those to recount. */
  ticked: string[];
  onChange(ticked: string[]): void;
}

/** The leave that a changed holiday touches, each with the offer to count it again. */
export function TouchedLeaveList({ touched, ticked, onChange }: Props) {
  const clerkId = useMe().data?.employee.id;
  if (touched.length === 0) return null;
  const offered = touched.filter(({ person }) => person.id !== clerkId).map(({ id }) => id);

  function offer({ id, number, person, daysBefore, daysAfter, ...dates }: TouchedLeave) {
    const label = t('holidays.leave', {
      person: personText(person),
      number,
      dates: rangeText(dates),
      before: daysText(daysBefore),
      after: daysText(daysAfter),
    });
    if (!offered.includes(id)) return <Text>{`${label}. ${t('holidays.own')}`}</Text>;
    const tick = (checked: boolean) =>
      onChange(checked ? [...ticked, id] : ticked.filter((other) => other !== id));
    return <Checkbox label={label} checked={ticked.includes(id)} onChange={tick} />;
  }
  return (
    <>
      <Notice tone="warning" text={t('holidays.touchedHelp')} />
      <PagedTable
        label={t('holidays.touched')}
        columns={[[t('holidays.touched'), 1, offer]]}
        rows={touched}
      />
      {offered.length > 1 && (
        <Checkbox
          label={t('holidays.recountAll')}
          checked={offered.every((id) => ticked.includes(id))}
          onChange={(checked) => onChange(checked ? offered : [])}
        />
      )}
    </>
  );
}
