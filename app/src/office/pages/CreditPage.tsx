import type { CreditReply, CreditRequest, OrderKey } from '@employee-records/core/office';
import { useState } from 'react';
import { NotYet } from '../../components/Placeholder';
import { getPerson } from '../calls';
import { giveCredit } from '../credits/calls';
import { EnteredOrders } from '../credits/EnteredOrders';
import { OrderForm } from '../credits/OrderForm';
import { OrderPreview } from '../credits/OrderPreview';
import { usePreview } from '../credits/usePreview';
import { Withdrawal } from '../credits/Withdrawal';
import { usePlace } from '../places';
import { useRead } from '../store';

/** For everyone or one designation, or with an id in the address, for that person. */
export function CreditPage() {
  const { id, q } = usePlace();
  const person = useRead(getPerson(id ?? ''), { skip: !id });
  const preview = usePreview<CreditRequest, CreditReply>(giveCredit);
  const [withdrawing, setWithdrawing] = useState<OrderKey>();
  const [given, setGiven] = useState(0);

  function startAfresh() {
    preview.close();
    setGiven(given + 1);
  }

  if (id && !person.data) return <NotYet source={person} />;
  return (
    <>
      <OrderForm
        key={given}
        hidden={Boolean(preview.shown ?? withdrawing)}
        person={person.data?.employee}
        dueType={q || undefined}
        preview={preview}
      />
      {preview.shown ? (
        <OrderPreview {...preview.shown} preview={preview} onDone={startAfresh} />
      ) : withdrawing ? (
        <Withdrawal order={withdrawing} employeeId={id} onClose={() => setWithdrawing(undefined)} />
      ) : (
        <EnteredOrders employeeId={id} onWithdraw={setWithdrawing} />
      )}
    </>
  );
}
