import {
  type Application,
  decisionRequest,
  forwardRequest,
  LIMITS,
  officerToForwardTo,
  type Parsed,
  parseFields,
} from '@employee-records/core';
import { mdiShareOutline } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Footer } from '../../components/form/Footer';
import { RadioGroup } from '../../components/form/RadioGroup';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/scrolling';
import type { Decision } from '../../services/approvals';
import type { Writer } from '../../store/outbox/hooks';
import { useMe } from '../../store/session/profile';
import { ForwardDialog } from './ForwardDialog';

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

export function DecisionForm({ application, writer, children }: Props) {
  const { t } = useTranslation();
  const { id, kind, version } = application;
  const button = useWriteButton(writer, t('approvals.confirm'));
  const higherOfficer = officerToForwardTo(application, useMe().data?.reportingOfficer ?? null);
  const [forwarding, setForwarding] = useState(false);

  /** Only its dialog forwards, or a retry of it. Confirm alone never does, since no choice shows as made. */
  function parse({ decision, remarks }: { decision: string; remarks: string }): Parsed<Decision> {
    if (decision !== 'forward' || !(forwarding || writer.unconfirmed))
      return parseFields(decisionRequest, { decision, remarks, version });
    const { value, faults } = parseFields(forwardRequest, { remarks, version });
    return faults ? { faults } : { value: { ...value, decision } };
  }

  const { form } = useDraftForm({ slot: id, blank: { decision: '', remarks: '' }, parse });
  const { control, watch, setValue, setFocus, trigger, clearErrors, handleSubmit, formState } = form;
  const decision = watch('decision');

  function choose(value: string) {
    setValue('decision', value);
    if (formState.isSubmitted) void trigger();
    // A rejection needs remarks, and their field may be out of view.
    if (value === 'reject') setFocus('remarks');
  }

  function askToForward() {
    setValue('decision', 'forward');
    clearErrors();
    setForwarding(true);
  }

  const confirm = handleSubmit((body) => writer.send({ type: 'decide', kind, id, body }));
  const label = t('approvals.remarks');
  const remarks = (
    <TextField
      prominent
      control={control}
      name="remarks"
      label={decision === 'reject' ? label : t('common.optional', { label })}
      limit={LIMITS.longText}
      multiline
    />
  );
  const forwardTo = forwarding && higherOfficer;
  return (
    <>
      <Page>
        {children}
        {!forwardTo && <Card>{remarks}</Card>}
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
        {!forwardTo && formState.errors.remarks && <Notice text={t('approvals.checkRemarks')} />}
        {!forwardTo && <WriteStatus writer={writer} />}
        {higherOfficer && (
          <Button
            look="link"
            icon={{ path: mdiShareOutline }}
            label={t('forward.to', { name: higherOfficer.name })}
            disabled={writer.sending}
            onPress={askToForward}
          />
        )}
      </Footer>
      {forwardTo && (
        <ForwardDialog
          to={forwardTo}
          writer={writer}
          onConfirm={confirm}
          onClose={() => setForwarding(false)}
        >
          {remarks}
        </ForwardDialog>
      )}
    </>
  );
}
