import type { Parsed } from '@employee-records/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';
import { drafts, type FormValues, useDraft } from '../../store/drafts';
import { useAppDispatch } from '../../store/hooks';
import { useAttempt } from '../../store/outbox/hooks';
import { checkedBy } from './rules';

interface Options<Values, Output> {
  slot: string;
  blank: Values;
  /** What to begin with, such as the type of leave that was tapped. It never changes a kept draft unasked. */
  preset?: Partial<Values>;
  /** The draft has taken over from the preset, which should not be offered again. */
  onPresetUsed?(): void;
  parse(values: Values): Parsed<Output>;
}

/** A form whose every edit is kept on the device until it is sent or discarded. It is still while sending. */
export function useDraftForm<Values extends FormValues, Output>(options: Options<Values, Output>) {
  const { slot, blank, preset, parse } = options;
  const dispatch = useAppDispatch();
  const kept = useDraft(slot);
  const hasDraft = kept !== undefined;
  const [resumed, setResumed] = useState(hasDraft);
  const form = useForm<Values, unknown, Output>({
    defaultValues: { ...blank, ...(kept ?? preset) } as DefaultValues<Values>,
    resolver: checkedBy(parse),
    disabled: useAttempt(slot)?.state === 'sending',
  });

  const { watch } = form;
  useEffect(() => {
    const subscription = watch((values, { name }) => {
      if (name) dispatch(drafts.actions.edited({ slot, values: { ...values } as FormValues }));
    });
    return () => subscription.unsubscribe();
  }, [watch, dispatch, slot]);

  const offered = JSON.stringify(preset);
  const [answered, setAnswered] = useState(hasDraft ? undefined : offered);
  const waiting = preset !== undefined && offered !== answered;
  const disputed =
    waiting && hasDraft && Object.entries(preset).some(([field, value]) => kept[field] !== value);

  function startOver(values?: Partial<Values>) {
    form.reset({ ...blank, ...values });
    setResumed(false);
    setAnswered(offered);
    if (hasDraft) dispatch(drafts.actions.discarded(slot));
  }

  const followPreset = useEffectEvent(() => {
    if (!preset || disputed) return;
    if (waiting && !hasDraft) startOver(preset);
    else if (waiting) setAnswered(offered);
    else if (hasDraft) options.onPresetUsed?.();
  });
  useEffect(() => followPreset(), [offered, waiting, disputed, hasDraft]);

  return {
    form,
    hasDraft,
    /** The form opened with a draft from an earlier visit. */
    resumed,
    /** Stores a form that is about to be sent untouched, so that an unconfirmed try always has its draft. */
    keep: () => dispatch(drafts.actions.edited({ slot, values: { ...form.getValues() } })),
    discard: () => startOver(),
    /** Present while the draft and the preset disagree, until the person chooses one. */
    choice: disputed ? { goOn: () => setAnswered(offered), startAnew: () => startOver(preset) } : undefined,
  };
}

export type DraftForm<Values extends FormValues, Output> = ReturnType<typeof useDraftForm<Values, Output>>;
