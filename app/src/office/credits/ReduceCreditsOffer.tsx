import type { ExcessCredit, WithdrawReply } from '@employee-records/core/office';
import { Notice } from '../../components/Notice';
import { daysText, figureText } from '../../strings/format';
import { SendingStatus } from '../parts/sending';
import { type Sender, useRead, useSender } from '../store';
import { t } from '../strings';
import { getExcessCredits, reduceCredit } from './calls';
import { useOrderWords } from './wording';

const balanceText = (reply?: WithdrawReply) =>
  reply?.items.map(({ before, after }) =>
    t('reduction.balance', { before: figureText(before), after: figureText(after) }),
  )[0];

function Offer({
  employeeId,
  credit,
  sender,
}: {
  employeeId: string;
  credit: ExcessCredit;
  sender: Sender<WithdrawReply>;
}) {
  const { days, part, ...order } = credit;
  const call = reduceCredit(employeeId);
  const preview = useRead(call({ ...order, dryRun: true }));
  const values = { ...useOrderWords()(order), days: daysText(days), part: daysText(part) };
  return (
    <Notice
      tone="warning"
      text={t('reduction.offer', values)}
      detail={balanceText(preview.data)}
      action={{
        label: t(part > 0 ? 'reduction.reduce' : 'orders.withdraw', values),
        onPress: () => sender.sending || sender.send(call({ ...order, reason: t('reduction.reason') })),
      }}
    />
  );
}

/** Offers to reduce each credit that a leaver was given for months they will not serve. Draws nothing if there is none. */
export function ReduceCreditsOffer({ employeeId }: { employeeId: string }) {
  const credits = useRead(getExcessCredits(employeeId)).data?.items ?? [];
  const sender = useSender<WithdrawReply>({ writes: true });
  return (
    <>
      {sender.data && <Notice tone="plain" text={t('reduction.done')} detail={balanceText(sender.data)} />}
      {credits.map((credit) => (
        <Offer key={JSON.stringify(credit)} employeeId={employeeId} credit={credit} sender={sender} />
      ))}
      <SendingStatus sender={sender} />
    </>
  );
}
