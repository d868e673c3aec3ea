import { parseFields } from '@employee-records/core';
import { type CreditItem, creditRequest, type CreditRequest } from '@employee-records/core/office';
import { useForm } from 'react-hook-form';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/form/TextField';
import { readDays } from '../parts/fields';
import { t } from '../strings';
import { nameOf } from './PeopleTable';

interface Props {
  item: CreditItem;
  order: CreditRequest;
  onChoose(days: number): void;
  onClose(): void;
}

/** Other days for one person of an order. */
export function DaysDialog({ item, order, onChoose, onClose }: Props) {
  const form = useForm({ defaultValues: { days: String(item.days || order.days) } });
  const choose = form.handleSubmit((typed) => {
    const overrides = [{ employeeId: item.employeeId, days: readDays(typed.days) }];
    const days = parseFields(creditRequest, { ...order, overrides }).value?.overrides?.[0]?.days;
    if (days === undefined)
      form.setError('days', { message: t(order.days > 0 ? 'credit.add.shape' : 'credit.deduct.shape') });
    else onChoose(days);
  });
  return (
    <Dialog
      title={nameOf(item)}
      dismiss={{ label: t('translation:common.close'), onPress: onClose }}
      confirm={{ label: t('credit.useDays'), onPress: choose }}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="days"
        label={t('credit.theirDays')}
        onSubmitEditing={() => choose()}
      />
    </Dialog>
  );
}
