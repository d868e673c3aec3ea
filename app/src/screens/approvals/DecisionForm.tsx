import { type Application, decisionRequest, LIMITS, parseFields } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { useWriteButton, WriteStatus } from '../../components/form/WriteStatus';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Writer } from '../../store/useWrite';
import { colour, radius, space, tone } from '../../theme';

const DECISIONS = [
  { value: 'approve', icon: 'check', look: tone.approved },
  { value: 'reject', icon: 'close', look: tone.rejected },
] as const;

export function DecisionForm({
  application: { id, kind, version },
  writer,
}: {
  application: Application;
  writer: Writer;
}) {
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

  const remarks = t('approvals.remarks');
  return (
    <>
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
                onPress={() => choose(value)}
                style={[
                  styles.choice,
                  chosen && { backgroundColor: look.ground, borderColor: ink, boxShadow: `0 0 0 1px ${ink}` },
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
        <FieldError message={formState.errors.decision && t('approvals.choose')} />
        <TextField
          control={control}
          name="remarks"
          label={decision === 'reject' ? remarks : t('common.optional', { label: remarks })}
          limit={LIMITS.longText}
          multiline
        />
      </Card>
      <WriteStatus writer={writer} />
      <Button {...button} onPress={handleSubmit((body) => writer.send({ type: 'decide', kind, id, body }))} />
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
