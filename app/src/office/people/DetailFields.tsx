import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../theme';
import { Wrap } from '../parts/arrangement';
import { DateField, type Typed } from '../parts/fields';
import { useOverview } from '../store';
import { t } from '../strings';

const MOST_SUGGESTED = 3;

/** Offers the names already in use as one types, so that an office is not spelt in two ways. */
function PostField({
  control,
  name,
}: {
  control: Control<Typed>;
  name: 'designation' | 'office' | 'department';
}) {
  const { field } = useController({ control, name });
  const known = useOverview().data?.[`${name}s`] ?? [];
  const typed = field.value.trim().toLowerCase();
  const offered = known
    .filter((value) => typed !== '' && !known.includes(field.value) && value.toLowerCase().includes(typed))
    .slice(0, MOST_SUGGESTED);
  const label = t(`fields.${name}`);
  return (
    <View style={{ gap: space.tight }}>
      <TextField control={control} name={name} label={label} />
      {offered.map((value) => (
        <Touchable key={value} onPress={() => field.onChange(value)} style={[layout.row, layout.tinted]}>
          <Text style={layout.shrink}>{value}</Text>
        </Touchable>
      ))}
    </View>
  );
}

/** What Add person and Edit details share. */
export function DetailFields({ control, codeIsFixed }: { control: Control<Typed>; codeIsFixed?: boolean }) {
  return (
    <>
      <Wrap width={200}>
        <TextField control={control} name="employeeCode" label={t('person.code')} disabled={codeIsFixed} />
        <TextField control={control} name="name" label={t('fields.name')} />
      </Wrap>
      <Wrap width={200}>
        <PostField control={control} name="designation" />
        <PostField control={control} name="office" />
      </Wrap>
      <Wrap width={200}>
        <PostField control={control} name="department" />
        <DateField
          control={control}
          name="joinedOn"
          label={t('person.optional', { label: t('person.joinedOn') })}
        />
      </Wrap>
    </>
  );
}
