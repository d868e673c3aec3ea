import type { Parsed } from '@employee-records/core';
import { useEffect, useState } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';
import { drafts, type FormValues } from '../../store/drafts';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { checkedBy } from './rules';

interface Options<Values, Output> {
  slot: string;
  blank: Values;
  /** Values that win over a kept draft, such as the type of leave that was tapped. */
  preset?: Partial<Values>;
  parse(values: Values): Parsed<Output>;
}

/** A form whose every edit is kept on the device until it is sent or discarded. */
export function useDraftForm<Values extends FormValues, Output>({
  slot,
  blank,
  preset,
  parse,
}: Options<Values, Output>) {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => state.drafts.forms[slot]);
  const [resumed, setResumed] = useState(kept !== undefined);
  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...blank, ...kept, ...preset } as DefaultValues<Values>,
    resolver: checkedBy(parse),
  });

  const { watch } = form;
  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (!name) return;
      dispatch(drafts.actions.edited({ slot, values: { ...values } as FormValues }));
    });
    return () => subscription.unsubscribe();
  }, [watch, dispatch, slot]);

  return {
    form,
    hasDraft: kept !== undefined,
    /** The form opened with a draft from an earlier visit. */
    resumed,
    discard() {
      form.reset(blank);
      setResumed(false);
      dispatch(drafts.actions.discarded(slot));
    },
  };
}

export type DraftForm<Values extends FormValues, Output> = ReturnType<typeof useDraftForm<Values, Output>>;
