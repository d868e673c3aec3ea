import { parseFields, type Person } from '@employee-records/core';
import type { ReactNode } from 'react';
import { type Control, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { Dialog } from '../../components/Dialog';
import { checkedBy, showBesideFields } from '../../components/form/rules';
import { Notice } from '../../components/Notice';
import { refusalIn } from '../../services/failure';
import type { Call } from '../../services/http';
import { type Sender, useSender } from '../store';
import { t } from '../strings';
import type { Typed } from './fields';
import { LeftOut, SendingStatus } from './sending';

export interface FormRules<Request> {
  blank: Typed;
  /** The server's own. */
  schema: ZodType<Request>;
  toRequest(typed: Typed): object;
}

/** A form whose faults, from its schema or from the server, show beside their fields. */
export function useDeskForm<Request, Reply>(
  { blank, schema, toRequest }: FormRules<Request>,
  sender: Sender<Reply>,
) {
  const parse = (typed: Typed) => parseFields(schema, toRequest(typed));
  const form = useForm({ defaultValues: blank, resolver: checkedBy(parse) });
  const refusal = refusalIn(sender.error);
  const besideFields =
    refusal?.code === 'invalid' && Object.keys(refusal.faults).every((field) => field in blank);
  return {
    control: form.control,
    /** What would be sent now, if it is complete. */
    request: parse(form.watch()).value,
    status: !besideFields && <SendingStatus sender={sender} />,
    submit: (call: (request: Request) => Call<Reply>) =>
      form.handleSubmit(async (request) =>
        showBesideFields((await sender.send(call(request))).error, form.setError),
      )(),
  };
}

interface Props<Request, Reply> extends FormRules<Request> {
  title: string;
  fields?(control: Control<Typed, unknown, Request>): ReactNode;
  /** What confirming will do, in plain words. */
  promise(request: Request): string | undefined;
  call(request: NoInfer<Request>): Call<Reply>;
  outcome(reply: Reply): ReactNode;
  onClose(): void;
}

/** Asks, says what will happen, does it, and says what happened. */
export function ActionDialog<Request, Reply extends object & { leftOut?: Person[] }>(
  props: Props<Request, Reply>,
) {
  const { title, fields, promise, call, outcome, onClose } = props;
  const sender = useSender<Reply>({ writes: true });
  const { control, request, status, submit } = useDeskForm(props, sender);

  if (sender.data) {
    const told = outcome(sender.data);
    return (
      <Dialog title={title} dismiss={{ label: t('translation:common.done'), onPress: onClose }}>
        {typeof told === 'string' ? <Notice tone="plain" text={told} /> : told}
        <LeftOut people={sender.data.leftOut ?? []} />
      </Dialog>
    );
  }
  const promised = request && promise(request);
  return (
    <Dialog
      title={title}
      dismiss={{ label: t('translation:common.close'), onPress: () => sender.sending || onClose() }}
      confirm={{ label: t('confirm'), busy: sender.sending, onPress: () => submit(call) }}
    >
      {fields?.(control)}
      {promised ? <Notice tone="plain" text={promised} /> : null}
      {status}
    </Dialog>
  );
}
