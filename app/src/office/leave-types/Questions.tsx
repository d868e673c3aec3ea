import { hasOwnBalance, type LeaveType } from '@employee-records/core';
import { type Control, useController, useWatch } from 'react-hook-form';
import { Field } from '../../components/form/Field';
import { RadioGroup } from '../../components/form/RadioGroup';
import { errorText } from '../../components/form/rules';
import { TextField } from '../../components/form/TextField';
import { leaveTypeText } from '../../strings/format';
import type { Typed } from '../parts/fields';
import { useOverview } from '../store';
import { t } from '../strings';
import { CHOICES, type Choice, isChoice, type Question } from './answers';

interface ChoiceProps {
  control: Control<Typed>;
  name: Choice | 'otherType';
  options: { value: string; label: string }[];
}

function ChoiceField({ control, name, options }: ChoiceProps) {
  const { field, fieldState } = useController({ control, name });
  const label = t(`leaveTypes.ask.${name}`);
  return (
    <Field label={label} error={errorText(fieldState.error)}>
      <RadioGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** The balances that a type could be taken from. */
export const useOtherTypes = (type?: LeaveType) =>
  (useOverview().data?.leaveTypes ?? [])
    .filter((other) => hasOwnBalance(other) && other.code !== type?.code)
    .map((other) => ({ value: other.code, label: leaveTypeText(other) }));

interface Props {
  control: Control<Typed>;
  /** Absent for a new one. */
  type?: LeaveType;
  questions(answers: Typed): Question[];
}

export function Questions({ control, type, questions }: Props) {
  const answers = useWatch({ control }) as Typed;
  const otherTypes = useOtherTypes(type);
  // Whether a type carries can be corrected, but not left unsaid again.
  const optionsOf = (name: Choice) =>
    CHOICES[name]
      .filter((value) => !(name === 'carriesForward' && value === 'unsaid' && type?.carryingSaid))
      .filter((value) => value !== 'other' || otherTypes.length > 0)
      .map((value) => ({ value, label: t(`leaveTypes.answer.${value}`) }));

  return questions(answers).map((name) =>
    isChoice(name) || name === 'otherType' ? (
      <ChoiceField
        key={name}
        control={control}
        name={name}
        options={isChoice(name) ? optionsOf(name) : otherTypes}
      />
    ) : (
      <TextField
        key={name}
        control={control}
        name={name}
        label={t(`leaveTypes.ask.${name}`)}
        placeholder={t(`leaveTypes.blank.${name}`)}
        inputMode="decimal"
      />
    ),
  );
}
