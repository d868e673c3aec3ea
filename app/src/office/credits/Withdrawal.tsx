import {
  type CreditItem,
  type OrderKey,
  type WithdrawReply,
  withdrawRequest,
} from '@employee-records/core/office';
import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Checkbox } from '../../components/form/Checkbox';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useDeskForm } from '../parts/ActionDialog';
import { Wrap } from '../parts/arrangement';
import { LeftOut, SendingStatus } from '../parts/sending';
import { useSender } from '../store';
import { t } from '../strings';
import { withdrawOrder } from './calls';
import { nameOf, PeopleTable } from './PeopleTable';
import { usePreview } from './usePreview';
import { peopleText, useOrderWords } from './wording';

type Asked = OrderKey & { employeeIds?: string[]; q?: string; cursor?: string };

interface Props {
  order: OrderKey;
  /** For one person's alone. */
  employeeId?: string;
  onClose(): void;
}

const NAMED = 10;

interface ReasonProps {
  asked: Asked;
  preview: WithdrawReply;
  onBack(): void;
  onDone(): void;
}

function ReasonDialog({ asked, preview: { withdrawn, items }, onBack, onDone }: ReasonProps) {
  const title = t('withdrawal.title', useOrderWords()(asked));
  const sender = useSender<WithdrawReply>({ writes: true });
  const rules = {
    blank: { reason: '' },
    schema: withdrawRequest,
    toRequest: (typed: object) => ({ ...asked, ...typed }),
  };
  const { control, status, submit } = useDeskForm(rules, sender);
  if (sender.data) {
    return (
      <Dialog title={title} dismiss={{ label: t('translation:common.done'), onPress: onDone }}>
        <Notice tone="plain" text={t('withdrawal.done', { people: peopleText(sender.data.withdrawn) })} />
        <LeftOut people={sender.data.leftOut} />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={title}
      dismiss={{ label: t('translation:common.close'), onPress: () => sender.sending || onBack() }}
      confirm={{ label: t('confirm'), busy: sender.sending, onPress: () => submit(withdrawOrder) }}
    >
      <Notice
        tone="warning"
        text={t('withdrawal.promise', { people: peopleText(withdrawn) })}
        detail={withdrawn <= NAMED ? items.map(nameOf).join(', ') : undefined}
      />
      <TextField control={control} name="reason" label={t('withdrawal.reason')} />
      {status}
    </Dialog>
  );
}

/** Whom an order has reached, with what withdrawing it would leave them. It goes for all, or for those ticked. */
export function Withdrawal({ order: { leaveTypeCode, date, orderNumber }, employeeId, onClose }: Props) {
  const order = { leaveTypeCode, date, orderNumber, employeeIds: employeeId ? [employeeId] : undefined };
  const words = useOrderWords()(order);
  const everyone = usePreview<Asked, WithdrawReply>(withdrawOrder);
  const chosen = useSender<WithdrawReply>({ writes: false });
  const [ticked, setTicked] = useState<string[]>([]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The order is fixed while this is open.
  useEffect(() => void everyone.show(order), []);

  const asked = ticked.length > 0 ? { ...order, employeeIds: ticked } : order;
  const tick = ({ employeeId: id }: CreditItem) => (
    <Checkbox
      label={t('withdrawal.tick')}
      checked={ticked.includes(id)}
      onChange={(on) => setTicked(on ? [...ticked, id] : ticked.filter((other) => other !== id))}
    />
  );
  const { request, reply } = everyone.shown ?? {};
  return (
    <Card title={t('withdrawal.title', words)}>
      <Text>{t('withdrawal.help')}</Text>
      {reply?.secondCopies && <Notice tone="warning" text={t('withdrawal.secondCopies')} />}
      {reply && <LeftOut people={reply.leftOut} />}
      <SendingStatus sender={everyone.sender} />
      <SendingStatus sender={chosen} />
      <Wrap>
        {reply && reply.withdrawn > 0 && (
          <Button
            look="danger"
            label={t('withdrawal.go', { people: peopleText(ticked.length || reply.withdrawn) })}
            busy={chosen.sending}
            onPress={() => chosen.send(withdrawOrder({ ...asked, dryRun: true }))}
          />
        )}
        <Button look="outline" label={t('withdrawal.back')} onPress={onClose} />
      </Wrap>
      {request && reply && (
        <PeopleTable
          listed={reply}
          query={request}
          onQuery={(query) => everyone.show({ ...order, ...query })}
          action={reply.withdrawn > 1 ? [t('withdrawal.some'), 2.4, tick] : undefined}
        />
      )}
      {chosen.data && (
        <ReasonDialog asked={asked} preview={chosen.data} onBack={chosen.clear} onDone={onClose} />
      )}
    </Card>
  );
}
