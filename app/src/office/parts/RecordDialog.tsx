import { fieldAtFault, type ImportReport } from '@employee-records/core/import-messages';
import { type ReactNode, useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { type Failure, refusalIn } from '../../services/failure';
import type { Call } from '../../services/http';
import { faultText } from '../../strings/format';
import { space } from '../../theme';
import { useSender } from '../store';
import { t } from '../strings';
import type { Typed } from './fields';
import { deskWords, Preview } from './Preview';
import { SendingStatus } from './sending';

interface Props<Reply> {
  title: string;
  /** What the fields hold at first. Each has the name of its column on the wire, as `employeeCode`. */
  blank: Typed;
  /** Fields that the server would let be blank, since blank changes nothing. */
  required?: string[];
  fields?(control: Control<Typed>): ReactNode;
  /** The request for what was typed, with `dryRun` for the preview and then `confirm` to save it. */
  call(typed: Typed, step: { dryRun: true } | { confirm?: string }): Call<Reply>;
  /** Shown under the preview, such as an offer that goes with the change. */
  offers?(preview: Reply, control: Control<Typed>): ReactNode;
  /** Shown once it is saved. */
  outcome?(saved: Reply): ReactNode;
  onClose(): void;
}

/** Each fault of a refused form, with the name of its field. */
function faultsIn(failure: Failure | undefined): [field: string, sentence: string][] {
  const refusal = refusalIn(failure);
  if (refusal?.code !== 'invalid') return [];
  const { report } = refusal as { report?: ImportReport };
  if (!report) return Object.entries(refusal.faults).map(([field, fault]) => [field, faultText(fault)]);
  return report.faults.map((fault) => [fieldAtFault(fault), deskWords().say(fault)]);
}

/** A form for personnel records: fill in, preview, confirm. The rules are the server's, as for a file. */
export function RecordDialog<Reply extends { report: ImportReport }>(props: Props<Reply>) {
  const { title, blank, required = [], fields, call, offers, outcome, onClose } = props;
  const form = useForm<Typed>({ defaultValues: blank });
  const [previewing, saving] = [useSender<Reply>({ writes: false }), useSender<Reply>({ writes: true })];
  const [preview, setPreview] = useState<Reply>();
  const [unplaced, setUnplaced] = useState<string[]>([]);
  const [closing, setClosing] = useState(false);
  const { isDirty } = form.formState;
  const sender = preview ? saving : previewing;

  async function send() {
    const step = preview ? { confirm: preview.report.fingerprint ?? undefined } : { dryRun: true as const };
    form.clearErrors();
    const empty = required.find((field) => !form.getValues(field).trim());
    if (empty)
      return form.setError(empty, { message: faultText({ code: 'required' }) }, { shouldFocus: true });
    const { data, error } = await sender.send(call(form.getValues(), step));
    const faults = faultsIn(error);
    for (const [field, message] of [...faults].reverse())
      if (fields && field in blank) form.setError(field, { message }, { shouldFocus: true });
    setUnplaced(faults.flatMap(([field, sentence]) => (fields && field in blank ? [] : [sentence])));
    if (data || faults.length > 0) setPreview(data);
  }

  // With nothing to fill in, the preview is the first thing to show.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  useEffect(() => void (fields || send()), []);

  if (saving.data && !saving.data.report.stale) {
    return (
      <Dialog title={title} dismiss={{ label: t('translation:common.done'), onPress: onClose }}>
        <Notice tone="plain" text={t('changes.saved')} />
        {outcome?.(saving.data)}
      </Dialog>
    );
  }
  const edit = {
    label: t('changes.edit'),
    onPress: () => (closing ? setClosing(false) : setPreview(undefined)),
  };
  const close = {
    label: t('translation:common.close'),
    onPress: () => (isDirty ? setClosing(true) : onClose()),
  };
  const way = closing || (preview && fields) ? edit : close;
  return (
    <Dialog
      title={title}
      dismiss={{ ...way, onPress: () => sender.sending || way.onPress() }}
      confirm={
        closing
          ? { label: t('changes.discard'), onPress: onClose }
          : { label: t(preview ? 'confirm' : 'preview'), busy: sender.sending, onPress: send }
      }
    >
      {/* Hidden rather than removed, so that a search for a person keeps what it found. */}
      <View style={{ gap: space.gap, display: preview || closing || !fields ? 'none' : 'flex' }}>
        {fields?.(form.control)}
      </View>
      {closing && <Text>{t('changes.discardText')}</Text>}
      {preview && !closing && (
        <>
          <Preview report={preview.report} call={call(form.getValues(), { dryRun: true })} />
          {offers?.(preview, form.control)}
        </>
      )}
      {unplaced.map((sentence) => (
        <Notice key={sentence} text={sentence} />
      ))}
      {faultsIn(sender.error).length === 0 && <SendingStatus sender={sender} />}
    </Dialog>
  );
}
