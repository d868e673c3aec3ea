import { datesOfHalf, halfOf, hasOwnBalance, type IsoDate, plusDays, yearOf } from '@employee-records/core';
import {
  type CreditReply,
  creditRequest,
  type CreditRequest,
  refusedFor,
} from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { refusalIn } from '../../services/failure';
import { dateText, daysText } from '../../strings/format';
import { credit, getPerson } from '../calls';
import { useDeskForm } from '../parts/ActionDialog';
import { Wrap } from '../parts/arrangement';
import {
  DateField,
  FilterField,
  LeaveTypeField,
  readDate,
  typedDate,
  useLeaveTypeName,
} from '../parts/fields';
import { PersonRow } from '../parts/PersonRow';
import { LeftOut, SendingStatus } from '../parts/sending';
import { usePlace } from '../places';
import { useRead, useSender, useToday } from '../store';
import { counted, personText, t } from '../strings';

/** In a half-year's last month, the credit in hand is the next one's. */
const usualDate = (today: IsoDate) => {
  const soon = plusDays(today, 31);
  return datesOfHalf(yearOf(soon), halfOf(soon)).fromDate;
};

function Confirmation({
  request,
  preview,
  onClose,
}: {
  request: CreditRequest;
  preview: CreditReply;
  onClose(): void;
}) {
  const sender = useSender<CreditReply>({ writes: true });
  const { added, unchanged, leftOut, similar } = sender.data ?? preview;
  const open = !sender.data && added > 0;
  const values = {
    people: t('peopleCount', counted(added)),
    days: daysText(Math.abs(request.days)),
    type: useLeaveTypeName()(request.leaveTypeCode),
    date: dateText(request.date),
    order: request.orderNumber,
  };
  const sentence =
    `credit.${request.days > 0 ? 'add' : 'deduct'}.${sender.data ? 'done' : 'promise'}` as const;
  return (
    <Dialog
      title={t(sender.data ? 'pages.credit' : 'preview')}
      dismiss={{
        label: t(`translation:common.${open ? 'close' : 'done'}`),
        onPress: () => sender.sending || onClose(),
      }}
      confirm={
        open
          ? { label: t('confirm'), busy: sender.sending, onPress: () => sender.send(credit(request)) }
          : undefined
      }
    >
      <Notice
        tone="plain"
        text={added > 0 ? t(sentence, values) : t('credit.nothing')}
        detail={unchanged > 0 ? t('credit.unchanged', counted(unchanged)) : undefined}
      />
      {open &&
        similar.map(({ orderNumber, date, days, people }, index) => (
          <Notice
            key={index}
            tone="warning"
            text={t('credit.similar', {
              order: orderNumber,
              date: dateText(date),
              days: daysText(Math.abs(days)),
              people: t('peopleCount', counted(people)),
            })}
          />
        ))}
      <LeftOut people={leftOut} />
      <SendingStatus sender={sender} />
    </Dialog>
  );
}

/** For everyone or one designation, or with an id in the address, for that person. */
export function CreditPage() {
  const { id } = usePlace();
  const today = useToday();
  const person = useRead(getPerson(id ?? ''), { skip: !id });
  const preview = useSender<CreditReply>({ writes: false });
  const [previewed, setPreviewed] = useState<CreditRequest>();
  const { control, status, submit } = useDeskForm(
    {
      blank: {
        leaveTypeCode: '',
        date: typedDate(id ? today : usualDate(today)),
        days: '',
        orderNumber: '',
        note: '',
        designation: '',
      },
      schema: creditRequest,
      toRequest: (typed) => ({
        ...typed,
        date: readDate(typed.date),
        days: typed.days?.trim() ? Number(typed.days.replace('−', '-')) : undefined,
        designation: typed.designation || undefined,
        employeeIds: id && [id],
      }),
    },
    preview,
  );
  function tryOut(request: CreditRequest) {
    setPreviewed(request);
    return credit({ ...request, dryRun: true });
  }

  const blocked = refusedFor.safeParse(refusalIn(preview.error)).data;

  if (id && !person.data) return <NotYet source={person} />;
  return (
    <Card>
      <Text>{t(id ? 'credit.helpOne' : 'credit.help')}</Text>
      {person.data && <PersonRow person={person.data.employee} />}
      <Wrap width={280}>
        <LeaveTypeField control={control} only={hasOwnBalance} />
        <TextField control={control} name="days" label={t('credit.days')} />
        <DateField control={control} name="date" label={t('fields.date')} />
        <TextField control={control} name="orderNumber" label={t('fields.orderNumber')} />
        <TextField control={control} name="note" label={t('credit.note')} />
        {!id && <FilterField control={control} name="designation" />}
      </Wrap>
      {status}
      {blocked && (
        <Notice
          text={t('credit.blocked', counted(blocked.peopleTotal))}
          detail={blocked.people.map(personText).join(', ')}
        />
      )}
      <Wrap>
        <Button label={t('preview')} busy={preview.sending} onPress={() => submit(tryOut)} />
      </Wrap>
      {previewed && preview.data && (
        <Confirmation request={previewed} preview={preview.data} onClose={preview.clear} />
      )}
    </Card>
  );
}
