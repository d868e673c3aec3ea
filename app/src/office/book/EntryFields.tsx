import { type BookQuery, LIMITS } from '@employee-records/core';
import { type Control, useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { EntryText } from '../../store/service-book';
import { dayText } from '../../strings/format';
import { Wrap } from '../parts/arrangement';
import { TickField, type Typed } from '../parts/fields';
import { t } from '../strings';
import { labelsOf, MOST_NEW_DETAILS, newDetails } from './entryForm';

type Form = { control: Control<Typed> };

const ONE_LINE = 50;

export function EntryFields({ control, entry }: Form & { entry: EntryText }) {
  // This field counts the new details on show, and takes the server's fault about any detail.
  const { field, fieldState } = useController({ control, name: 'details' });
  const shown = Number(field.value);
  return (
    <>
      <TextField control={control} name="title" label={t('translation:book.parts.title')} />
      <Wrap width={200}>
        {(['fromDate', 'toDate'] as const).map((name) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={t(`keeping.${name}`)}
            placeholder={t('keeping.dateShapes')}
          />
        ))}
      </Wrap>
      {labelsOf(entry).map((label, index) => {
        const value = entry.details[index]?.[1] ?? '';
        const multiline = value.length > ONE_LINE || value.includes('\n');
        return (
          <TextField
            key={index}
            control={control}
            name={`detail${index}`}
            label={label}
            multiline={multiline}
          />
        );
      })}
      {newDetails(shown).map((index) => (
        <Wrap key={index} width={200}>
          <TextField
            control={control}
            name={`label${index}`}
            label={t('keeping.newLabel', { number: index + 1 })}
          />
          <TextField
            control={control}
            name={`value${index}`}
            label={t('keeping.newValue', { number: index + 1 })}
          />
        </Wrap>
      ))}
      <FieldError message={fieldState.error && t('keeping.badDetails')} />
      {shown < MOST_NEW_DETAILS && (
        <Button
          look="outline"
          icon="plus"
          label={t('keeping.addDetail')}
          onPress={() => field.onChange(String(shown + 1))}
        />
      )}
    </>
  );
}

export function ReasonFields({ control }: Form) {
  return (
    <>
      <TextField control={control} name="reason" label={t('keeping.reason')} limit={LIMITS.longText} />
      <TickField control={control} name="misfiled" label={t('keeping.misfiled')} />
      <Text variant="small">{t('keeping.misfiledHelp')}</Text>
    </>
  );
}

export const reportedText = ({ createdAt, note }: BookQuery) =>
  t('keeping.reported', { date: dayText(createdAt), note });

export function ReportedMistake({ control, query }: Form & { query: BookQuery | undefined }) {
  if (!query) return null;
  return (
    <>
      <Notice tone="plain" text={reportedText(query)} />
      <TickField control={control} name="closesReport" label={t('keeping.closesReport')} />
    </>
  );
}
