import type { ShownSheet } from '@employee-records/core/office';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { TextBox } from '../../components/form/TextBox';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { Wrap } from '../parts/arrangement';
import { deskWords } from '../parts/Preview';
import { t } from '../strings';
import { Choice } from './Choice';
import { AS_ON } from './sheet-questions';

interface BoxProps {
  column: string;
  value: string | undefined;
  disabled: boolean;
  onValue(value: string): void;
}

/** Leaving the box uses what was typed, so that nothing on show is left out of what is confirmed. */
function ValueBox({ column, value, disabled, onValue }: BoxProps) {
  const [typed, setTyped] = useState(value ?? '');
  const label = t('upload.valueFor', { column: deskWords().field(column) });
  const apply = () => typed.trim() !== (value ?? '') && onValue(typed.trim());
  const offersToday = column === AS_ON && typed === '' && value === undefined;
  return (
    <div onBlur={apply}>
      <Field label={label} error={undefined}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <TextBox
              aria-label={label}
              placeholder={column === AS_ON ? t('fields.dateShape') : undefined}
              value={typed}
              readOnly={disabled}
              onChangeText={setTyped}
              onSubmitEditing={apply}
            />
          </View>
          <Button
            look="outline"
            label={t(offersToday ? 'upload.today' : 'upload.use')}
            onPress={offersToday ? () => onValue('') : apply}
          />
        </View>
        {column === AS_ON && <Text variant="small">{t('upload.asOn')}</Text>}
      </Field>
    </div>
  );
}

interface Props {
  lacks: ShownSheet['lacks'];
  /** The columns that new people in the sheet need. */
  askedFor: (string | null)[];
  values: Record<string, string>;
  disabled: boolean;
  onValues(values: Record<string, string>): void;
}

/** A box for each column that the sheet needs and lacks, and for any other that the clerk asks to fill. */
export function MissingValues({ lacks, askedFor, values, disabled, onValues }: Props) {
  const [added, setAdded] = useState<string[]>([]);
  const hasBox = ({ column, needed }: Props['lacks'][number]) =>
    needed || column in values || [AS_ON, ...askedFor, ...added].includes(column);
  const others = lacks.filter((lack) => !hasBox(lack));
  return (
    <Wrap width={320}>
      {lacks.filter(hasBox).map(({ column }) => (
        <ValueBox
          key={column}
          column={column}
          value={values[column]}
          disabled={disabled}
          onValue={(value) => onValues({ ...values, [column]: value })}
        />
      ))}
      {others.length > 0 && (
        <Field label={t('upload.addValue')} error={undefined}>
          <Choice
            label={t('upload.addValue')}
            value={null}
            options={others.map(({ column }) => ({ value: column, label: deskWords().field(column) }))}
            disabled={disabled}
            onChange={(column) => setAdded([...added, column])}
          />
        </Field>
      )}
    </Wrap>
  );
}
