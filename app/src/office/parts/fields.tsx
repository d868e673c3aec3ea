import { formatDateAs, isIsoDate, type IsoDate, type LeaveType, type Person } from '@employee-records/core';
import { parseDay, parseDays, type Parser } from '@employee-records/core/typed-values';
import { useEffect, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../../components/form/Checkbox';
import { Field, FieldError } from '../../components/form/Field';
import { RadioGroup } from '../../components/form/RadioGroup';
import { errorText } from '../../components/form/rules';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { failureText } from '../../components/failureText';
import { Searchbar } from '../../components/Searchbar';
import { Text } from '../../components/Text';
import { dateText, leaveTypeText } from '../../strings/format';
import { space } from '../../theme';
import { getPeople } from '../calls';
import { useOverview, useRead } from '../store';
import { personText, t } from '../strings';

/** Every field of the desk's forms holds text. A ticked box holds `yes`. */
export type Typed = Record<string, string>;

interface Props<Output> {
  control: Control<Typed, unknown, Output>;
  name: string;
  label: string;
}

export const typedDate = (date: IsoDate) => formatDateAs(date, 'dd/MM/yyyy');

/** What is typed is read as a file's cell is. Text that cannot be read is passed on, to be refused. */
function readWith(parse: Parser, typed: string): string {
  const text = typed.trim();
  const value = text && parse(text, undefined, new Date().getFullYear());
  return typeof value === 'string' ? value : text;
}

/** Day first, as offices write it. A browser's own date box would put the month first on many computers. */
export const readDate = (typed = ''): string => readWith(parseDay, typed);

/** Days as a number, or else the text, for the form's schema to refuse. */
export function readDays(typed = ''): number | string {
  const days = readWith(parseDays, typed);
  return /^-?\d+\.\d$/.test(days) ? Number(days) : days;
}

export function DateField<Output>(props: Props<Output>) {
  const date = readDate(useWatch(props));
  return (
    <View>
      <TextField {...props} placeholder={t('fields.dateShape')} />
      {isIsoDate(date) && <Text variant="small">{dateText(date)}</Text>}
    </View>
  );
}

export function TickField<Output>({ label, ...props }: Props<Output>) {
  const { field, fieldState } = useController(props);
  return (
    <View>
      <Checkbox
        label={label}
        checked={Boolean(field.value)}
        onChange={(ticked) => field.onChange(ticked ? 'yes' : '')}
      />
      <FieldError message={errorText(fieldState.error)} />
    </View>
  );
}

export function LeaveTypeField<Output>({
  control,
  label = t('fields.leaveType'),
  only = () => true,
}: Pick<Props<Output>, 'control'> & { label?: string; only?(type: LeaveType): boolean }) {
  const types = useOverview().data?.leaveTypes.filter(only) ?? [];
  const options = types.map((type) => ({ value: type.code, label: leaveTypeText(type) }));
  return (
    <Select
      control={control}
      name="leaveTypeCode"
      label={label}
      prompt={t('fields.choose')}
      options={options}
    />
  );
}

/** Gives a function from a leave type's code to its name. */
export function useLeaveTypeName() {
  const types = useOverview().data?.leaveTypes;
  return (code = '') => leaveTypeText(types?.find((type) => type.code === code) ?? { name: code });
}

/** One office or designation. Left unchosen, it means all of them. */
export function FilterField<Output>({
  control,
  name,
}: Pick<Props<Output>, 'control'> & { name: 'office' | 'designation' }) {
  const options = useOverview().data?.[`${name}s`].map((value) => ({ value, label: value })) ?? [];
  return (
    <Select
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      prompt={t(`fields.every.${name}`)}
      options={options}
    />
  );
}

/** What was typed, once the typing has paused. */
export function useSettled(typed: string): string {
  const [settled, setSettled] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(typed), 250);
    return () => clearTimeout(timer);
  }, [typed]);
  return settled.trim();
}

interface PersonProps<Output> extends Props<Output> {
  only?(person: Person): boolean;
  /** Offered without a search. */
  suggested?: { value: string; label: string }[];
}

/** Holds a person's id. Whoever is chosen stays on show when the search changes. */
export function PersonField<Output>({
  label,
  only = () => true,
  suggested = [],
  ...props
}: PersonProps<Output>) {
  const { field, fieldState } = useController(props);
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<typeof suggested>([]);
  const q = useSettled(typed);
  const { data, failure } = useRead(getPeople({ q, limit: 6 }), { skip: q === '' });
  const found = (q && data ? data.items : [])
    .filter(only)
    .map((person) => ({ value: person.id, label: personText(person) }));
  const options = [
    ...new Map([...suggested, ...found, ...chosen].map((option) => [option.value, option])).values(),
  ];

  function choose(id: string) {
    setChosen(options.filter(({ value }) => value === id));
    field.onChange(id);
  }
  return (
    <Field label={label} error={errorText(fieldState.error) ?? (failure && failureText(failure))}>
      <View style={{ gap: space.tight }}>
        <Searchbar label={label} placeholder={t('people.example')} value={typed} onChangeText={setTyped} />
        {options.length > 0 && (
          <RadioGroup label={label} options={options} value={field.value} onChange={choose} />
        )}
        {q !== '' && data && found.length === 0 && <Text variant="small">{t('people.none')}</Text>}
      </View>
    </Field>
  );
}
