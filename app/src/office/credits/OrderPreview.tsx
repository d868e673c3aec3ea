import {
  CREDIT_BASES,
  type CreditBasis,
  type CreditItem,
  type CreditReply,
  type CreditRequest,
} from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { dateText, daysText } from '../../strings/format';
import { NotSaidNotice } from '../leave-types/NotSaidNotice';
import { Wrap } from '../parts/arrangement';
import { SavePreviewButton } from '../parts/Preview';
import { SendingStatus } from '../parts/sending';
import { useOverview, useSender } from '../store';
import { countText, t } from '../strings';
import { giveCredit } from './calls';
import { DaysDialog } from './DaysDialog';
import { PeopleTable } from './PeopleTable';
import type { Previewing } from './usePreview';
import { peopleText, useOrderWords } from './wording';

interface Props {
  request: CreditRequest;
  reply: CreditReply;
  preview: Previewing<CreditRequest, CreditReply>;
  onDone(): void;
}

const EDITABLE: CreditBasis[] = ['full', 'part', 'chosen', 'left-out', 'held'];

function why({ basis, joinedOn, leftOn }: CreditItem): string | undefined {
  if (basis !== 'part') return basis === 'full' ? undefined : t(`credit.why.${basis}`);
  const dates = [
    joinedOn && t('credit.joined', { date: dateText(joinedOn) }),
    leftOn && t('credit.leaves', { date: dateText(leftOn) }),
  ];
  return [t('credit.why.part'), ...dates].filter(Boolean).join(' · ');
}

/** What the order does, in a sentence, and how many people are exceptions to it. */
function Summary({ request, reply, done }: Pick<Props, 'request' | 'reply'> & { done: boolean }) {
  const { added, bases } = reply;
  const values = {
    ...useOrderWords()(request),
    people: peopleText(added),
    days: daysText(Math.abs(request.days)),
  };
  const sentence = `${done ? 'done' : 'promise'}${added === bases.full ? '' : 'Mixed'}` as const;
  const exceptions = CREDIT_BASES.flatMap((basis) =>
    basis !== 'full' && bases[basis] ? [`${t(`credit.counts.${basis}`)}: ${countText(bases[basis])}`] : [],
  );
  return (
    <Notice
      tone="plain"
      text={
        added > 0
          ? t(`credit.${request.days > 0 ? 'add' : 'deduct'}.${sentence}`, values)
          : t('credit.nothing')
      }
      detail={exceptions.join(' · ') || undefined}
    />
  );
}

function SimilarOrders({ similar }: Pick<CreditReply, 'similar'>) {
  return similar.map(({ orderNumber, date, days, people }, index) => (
    <Notice
      key={index}
      tone="warning"
      text={t('credit.similar', {
        order: orderNumber,
        date: dateText(date),
        days: daysText(Math.abs(days)),
        people: peopleText(people),
      })}
    />
  ));
}

/** Everyone whom an order covers. The clerk can change their days or leave them out, and then confirms. */
export function OrderPreview({ request, reply, preview, onDone }: Props) {
  const saving = useSender<CreditReply>({ writes: true });
  const [editing, setEditing] = useState<CreditItem>();
  const type = useOverview().data?.leaveTypes.find(({ code }) => code === request.leaveTypeCode);
  const busy = saving.sending || preview.sender.sending;
  const revise = (changes: Partial<CreditRequest>) => void (busy || preview.show({ ...request, ...changes }));

  /** Without `days`, the person gets what is proposed again. */
  function choose({ employeeId }: CreditItem, days?: number) {
    const others = request.overrides?.filter((override) => override.employeeId !== employeeId) ?? [];
    setEditing(undefined);
    revise({ overrides: days === undefined ? others : [...others, { employeeId, days }] });
  }

  async function confirm() {
    const { data } = await saving.send(giveCredit({ ...request, confirm: reply.fingerprint ?? undefined }));
    if (data?.stale) await preview.show(request);
  }

  function actions(item: CreditItem) {
    const isChosen = request.overrides?.some(({ employeeId }) => employeeId === item.employeeId);
    if (!isChosen && (request.employeeIds || !EDITABLE.includes(item.basis))) return '';
    return (
      <Wrap>
        <Button look="link" label={t('credit.change')} onPress={() => busy || setEditing(item)} />
        {isChosen && <Button look="link" label={t('credit.undo')} onPress={() => choose(item)} />}
        {!isChosen && item.days !== 0 && (
          <Button look="link" label={t('credit.leaveOut')} onPress={() => choose(item, 0)} />
        )}
      </Wrap>
    );
  }

  if (saving.data && !saving.data.stale) {
    return (
      <Card>
        <Summary request={request} reply={saving.data} done />
        <Wrap>
          <Button label={t('translation:common.done')} onPress={onDone} />
        </Wrap>
      </Card>
    );
  }
  const isHeldUp = reply.bases['carrying-not-said'] ?? reply.bases['credited-not-said'];
  return (
    <Card title={t('preview')}>
      {saving.data?.stale && <Notice tone="warning" text={t('upload.stale')} />}
      <Summary request={request} reply={reply} done={false} />
      {reply.added > 0 && <SimilarOrders similar={reply.similar} />}
      {type && isHeldUp !== undefined && <NotSaidNotice type={type} onClose={() => revise({})} />}
      {(reply.bases.withdrawn !== undefined || request.enterAgain) && (
        <Checkbox
          label={t('credit.enterAgain')}
          checked={Boolean(request.enterAgain)}
          onChange={(enterAgain) => revise({ enterAgain })}
        />
      )}
      <SendingStatus sender={preview.sender} />
      <SendingStatus sender={saving} />
      <Wrap>
        {reply.added > 0 && <Button label={t('confirm')} busy={busy} onPress={confirm} />}
        <Button look="outline" label={t('changes.edit')} onPress={() => busy || preview.close()} />
        {reply.added > 1 && <SavePreviewButton call={giveCredit({ ...request, dryRun: true })} />}
      </Wrap>
      <Text variant="small">{t('credit.columns', { year: request.date.slice(0, 4) })}</Text>
      <PeopleTable
        listed={reply}
        query={request}
        onQuery={revise}
        why={why}
        action={[t('credit.actions'), 3.4, actions]}
      />
      {editing && (
        <DaysDialog
          item={editing}
          order={request}
          onChoose={(days) => choose(editing, days)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Card>
  );
}
