import { isIsoDate } from '@employee-records/core';
import { type Change, type ImportReport, importWords } from '@employee-records/core/import-messages';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { dateText } from '../../strings/format';
import { currentLanguage } from '../../strings/language';
import { colour } from '../../theme';
import { counted, t } from '../strings';
import { type Column, PagedTable } from './Table';

export const deskWords = () => importWords(currentLanguage(), 'desk');

const valueText = (value: string | null) =>
  value && isIsoDate(value) ? dateText(value) : deskWords().value(value);

function fieldText(change: Change['change'], { field, before, after }: Change['fields'][number]): string {
  const values = { added: [after], changed: [before, after], removed: [before] }[change];
  return `${deskWords().field(field)}: ${values.map(valueText).join(' → ')}`;
}

function WhatChanges({ change, fields, effect }: Change) {
  return (
    <View>
      {change !== 'changed' && <Text variant="strong">{t(`changes.${change}`)}</Text>}
      {fields.map((field) => (
        <Text key={field.field}>{fieldText(change, field)}</Text>
      ))}
      {effect && <Text colour={colour.danger}>{deskWords().say(effect)}</Text>}
    </View>
  );
}

function subjectOf({ name, employeeCode, record }: Change): string {
  return [employeeCode ? `${name} (${employeeCode})` : name, record && valueText(record)]
    .filter(Boolean)
    .join(' · ');
}

/** Changes by name, each with its values before and after. */
export function ChangeTable({ changes }: { changes: Change[] }) {
  const columns: Column<Change>[] = [
    [t('changes.who'), 2, subjectOf],
    [t('changes.title'), 3, (change) => <WhatChanges {...change} />],
  ];
  return <PagedTable label={t('changes.title')} columns={columns} rows={changes} />;
}

/** What a form or an upload would change. */
export function Preview({ report: { changes, changeCount, noteDetails, stale } }: { report: ImportReport }) {
  return (
    <>
      {stale && <Notice tone="warning" text={t('upload.stale')} />}
      {changeCount === 0 ? (
        <Notice tone="plain" text={t('changes.none')} />
      ) : (
        <ChangeTable changes={changes} />
      )}
      {changeCount > changes.length && (
        <Text>{t('changes.more', counted(changeCount - changes.length))}</Text>
      )}
      {noteDetails.map((note, index) => (
        <Text key={index} variant="small">
          {note.file ? deskWords().note(note) : deskWords().say(note)}
        </Text>
      ))}
    </>
  );
}
