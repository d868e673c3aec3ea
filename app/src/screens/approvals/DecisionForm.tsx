import { type Application, decisionRequest, LIMITS, parseFields } from '@employee-records/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Footer } from '../../components/form/Footer';
import { RadioGroup } from '../../components/form/RadioGroup';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/scrolling';
import type { Writer } from '../../store/outbox/hooks';

const DECISIONS = [
  { value: 'approve', tone: 'approved' },
  { value: 'reject', tone: 'rejected' },
] as const;

interface Props {
  application: Application;
  writer: Writer;
  /** What the officer reads before deciding. */
  children: ReactNode;
}

export function DecisionForm({ application: { id, kind, version }, writer, children }: Props) {
  const { t } = useTranslation();
  const button = useWriteButton(writer, t('approvals.confirm'));
  const { form } = useDraftForm({
    slot: id,
    blank: { decision: '', remarks: '' },
    parse: (values) => parseFields(decisionRequest, { ...values, version }),
  });
  const { control, watch, setValue, setFocus, trigger, handleSubmit, formState } = form;
  const decision = watch('decision');

  function choose(value: string) {
    setValue('decision', value);
    if (formState.isSubmitted) void trigger();
    // A rejection needs remarks, and their field may be out of view.
    if (value === 'reject') setFocus('remarks');
  }

  const confirm = handleSubmit((body) => writer.send({ type: 'decide', kind, id, body }));
  const remarks = t('approvals.remarks');
  return (
    <>
      <Page>
        {children}
        <Card>
          <TextField
            prominent
            control={control}
            name="remarks"
            label={decision === 'reject' ? remarks : t('common.optional', { label: remarks })}
            limit={LIMITS.longText}
            multiline
          />
        </Card>
      </Page>
      <Footer button={{ ...button, onPress: confirm }}>
        <RadioGroup
          label={t('approvals.decision')}
          options={DECISIONS.map((option) => ({ ...option, label: t(`approvals.${option.value}`) }))}
          value={decision}
          disabled={writer.sending}
          onChange={choose}
        />
        {formState.errors.decision && <Notice text={t('approvals.choose')} />}
        {formState.errors.remarks && <Notice text={t('approvals.checkRemarks')} />}
        <WriteStatus writer={writer} />
      </Footer>
    </>
  );
}
