import { type Application, decisionRequest, LIMITS, parseFields } from '@employee-records/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Footer } from '../../components/form/Footer';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Writer } from '../../store/useWrite';
import { colour, radius, space, tone } from '../../theme';

const DECISIONS = [
  { value: 'approve', icon: 'check', look: tone.approved },
  { value: 'reject', icon: 'close', look: tone.rejected },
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
  const { control, watch, setValue, trigger, handleSubmit, formState } = form;
  const decision = watch('decision');

  function choose(value: string) {
    setValue('decision', value);
    if (formState.isSubmitted) void trigger();
  }

  const confirm = handleSubmit((body) => writer.send({ type: 'decide', kind, id, body }));
  // Retry repeats the decision as it was sent, so the other one must not look chosen meanwhile.
  const sent = writer.sending || writer.unconfirmed;
  const remarks = t('approvals.remarks');
  return (
    <>
      <Page>
        {children}
        <Card title={t('approvals.decision')}>
          <View role="radiogroup" aria-label={t('approvals.decision')} style={styles.choices}>
            {DECISIONS.map(({ value, icon, look }) => {
              const chosen = value === decision;
              const ink = chosen ? look.ink : colour.primary;
              return (
                <Touchable
                  key={value}
                  role="radio"
                  aria-checked={chosen}
                  disabled={sent}
                  onPress={() => choose(value)}
                  style={[
                    styles.choice,
                    chosen && {
                      backgroundColor: look.ground,
                      borderColor: ink,
                      boxShadow: `0 0 0 1px ${ink}`,
                    },
                  ]}
                >
                  <Icon name={icon} size={20} colour={ink} />
                  <Text variant="strong" colour={ink}>
                    {t(`approvals.${value}`)}
                  </Text>
                </Touchable>
              );
            })}
          </View>
          <TextField
            control={control}
            name="remarks"
            label={decision === 'reject' ? remarks : t('common.optional', { label: remarks })}
            limit={LIMITS.longText}
            multiline
          />
        </Card>
      </Page>
      <Footer button={{ ...button, onPress: confirm }}>
        {formState.errors.decision && <Notice text={t('approvals.choose')} />}
        <WriteStatus writer={writer} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
  choice: {
    flexGrow: 1,
    minWidth: 120,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderColor: colour.outline,
    borderRadius: radius.control,
  },
});
