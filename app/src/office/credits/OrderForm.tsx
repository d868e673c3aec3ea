import {
  datesOfHalf,
  halfOf,
  hasOwnBalance,
  type IsoDate,
  type LeaveType,
  parseFields,
  type Person,
  plusDays,
  yearOf,
} from '@employee-records/core';
import { fieldAtFault, type ImportReport } from '@employee-records/core/import-messages';
import {
  type CreditReply,
  creditRequest,
  type CreditRequest,
  refusedFor,
} from '@employee-records/core/office';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { checkedBy, showBesideFields } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { type Failure, refusalIn } from '../../services/failure';
import { NotSaidNotice } from '../leave-types/NotSaidNotice';
import { Wrap } from '../parts/arrangement';
import {
  DateField,
  FilterField,
  LeaveTypeField,
  readDate,
  readDays,
  TickField,
  type Typed,
  typedDate,
} from '../parts/fields';
import { PersonRow } from '../parts/PersonRow';
import { deskWords } from '../parts/Preview';
import { SendingStatus } from '../parts/sending';
import { useOverview, useToday } from '../store';
import { counted, t } from '../strings';
import type { Previewing } from './usePreview';
import { namesText } from './wording';

interface Props {
  /** For an order that is for one person alone. */
  person?: Person;
  /** The type whose present period To do found without its credit. */
  dueType?: string;
  /** It keeps what was typed meanwhile. */
  hidden: boolean;
  preview: Previewing<CreditRequest, CreditReply>;
}

function periodStart(date: IsoDate, type?: LeaveType): IsoDate {
  return datesOfHalf(yearOf(date), type?.credited === 'yearly' ? 1 : halfOf(date)).fromDate;
}

const faultIn = (failure?: Failure) =>
  (refusalIn(failure) as { report?: ImportReport } | undefined)?.report?.faults[0];

const QUESTIONS = ['credit-held', 'order-on-other-date'];

export function OrderForm({ person, dueType, hidden, preview }: Props) {
  const today = useToday();
  // In a period's last month, the credit in hand is the next one's.
  const usualDate = (type?: LeaveType) =>
    typedDate(person ? today : periodStart(dueType ? today : plusDays(today, 31), type));
  const parse = ({ overwrite, ...typed }: Typed) =>
    parseFields(creditRequest, {
      ...typed,
      date: readDate(typed.date),
      days: readDays(typed.days),
      designation: typed.designation || undefined,
      employeeIds: person && [person.id],
      overwrite: Boolean(overwrite),
    });
  const blank: Typed = {
    leaveTypeCode: dueType ?? '',
    date: usualDate(),
    days: '',
    orderNumber: '',
    note: '',
    designation: '',
    overwrite: '',
  };
  const form = useForm({ defaultValues: blank, resolver: checkedBy(parse) });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  const [code, overwrite] = useWatch({ control, name: ['leaveTypeCode', 'overwrite'] });
  const type = useOverview().data?.leaveTypes.find((type) => type.code === code);

  // A type fills in its usual days and date, but never over what the clerk typed.
  useEffect(() => {
    if (person) return;
    if (!dirtyFields.days) form.resetField('days', { defaultValue: String(type?.creditDays ?? '') });
    if (!dirtyFields.date) form.resetField('date', { defaultValue: usualDate(type) });
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [code, type?.creditDays, type?.credited]);

  const tryOut = (overrides?: CreditRequest['overrides']) =>
    form.handleSubmit(async (request) => {
      const { error } = await preview.show({ ...request, overrides });
      const fault = faultIn(error);
      if (fault && fieldAtFault(fault) in blank)
        form.setError(fieldAtFault(fault), { message: deskWords().say(fault) });
      else showBesideFields(error, form.setError);
    })();

  if (hidden) return null;
  const { error, sending } = preview.sender;
  const refusal = refusalIn(error);
  const besideFields =
    refusal?.code === 'invalid' && Object.keys(refusal.faults).every((field) => field in blank);
  const blocked = person ? undefined : refusedFor.safeParse(refusal).data;
  const leaveThemOut =
    blocked && blocked.people.length === blocked.peopleTotal
      ? {
          label: t('credit.leaveThemOut'),
          onPress: () => tryOut(blocked.people.map(({ id }) => ({ employeeId: id, days: 0 }))),
        }
      : undefined;
  return (
    <Card>
      <Text>{t(person ? 'credit.helpOne' : 'credit.help')}</Text>
      {person && <PersonRow person={person} />}
      <Wrap width={280}>
        <LeaveTypeField control={control} only={hasOwnBalance} />
        <TextField control={control} name="days" label={t('credit.days')} />
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField control={control} name="orderNumber" label={t('fields.orderNumber')} />
        <TextField control={control} name="note" label={t('credit.note')} />
        {!person && <FilterField control={control} name="designation" />}
      </Wrap>
      {type && (!person || faultIn(error)?.code.endsWith('not-said')) && <NotSaidNotice type={type} />}
      {!besideFields && <SendingStatus sender={preview.sender} />}
      {blocked && (
        <Notice
          text={t('credit.blocked', counted(blocked.peopleTotal))}
          detail={namesText(blocked)}
          action={leaveThemOut}
        />
      )}
      {(Boolean(overwrite) || QUESTIONS.includes(faultIn(error)?.code ?? '')) && (
        <TickField control={control} name="overwrite" label={deskWords().overwriteLabel} />
      )}
      <Wrap>
        <Button label={t('preview')} busy={sending} onPress={() => tryOut()} />
      </Wrap>
    </Card>
  );
}
