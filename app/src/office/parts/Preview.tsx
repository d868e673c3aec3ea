import { isIsoDate } from '@employee-records/core';
import {
  type Change,
  type ImportNote,
  type ImportReport,
  importWords,
} from '@employee-records/core/import-messages';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Call } from '../../services/http';
import { dateText } from '../../strings/format';
import { currentLanguage } from '../../strings/language';
import { colour } from '../../theme';
import { asSheet } from '../calls';
import { counted, t } from '../strings';
import { Wrap } from './arrangement';
import { DownloadButton } from './sending';
import { type Column, PagedTable } from './Table';

export const deskWords = () => importWords(currentLanguage(), 'desk');

function valueText(value: string | null, name?: string | null): string {
  if (value && isIsoDate(value)) return dateText(value);
  return deskWords().value(value, name);
}

function fieldText(change: Change['change'], item: Change['fields'][number]): string {
  function text(value: string | null, name?: string | null) {
    if (item.field === 'reporting_officer_code' && value === '') return t('outsideOfficer');
    return item.field === 'credited' && value ? deskWords().field(value) : valueText(value, name);
  }
  const [before, after] = [text(item.before, item.beforeName), text(item.after, item.afterName)];
  return `${deskWords().field(item.field)}: ${{ added: after, changed: `${before} → ${after}`, removed: before }[change]}`;
}

export function WhatChanges({ change, fields, effect }: Change) {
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

export function subjectOf({ name, employeeCode, record }: Change): string {
  return [employeeCode ? `${name} (${employeeCode})` : name, record && valueText(record)]
    .filter(Boolean)
    .join(' · ');
}

const changeColumns = (heading: string): Column<Change>[] => [
  [t('changes.who'), 2, subjectOf],
  [heading, 3, (change) => <WhatChanges {...change} />],
];

/** Changes by name, each with its values before and after. */
export function ChangeTable({
  changes,
  heading = t('changes.title'),
}: {
  changes: Change[];
  heading?: string;
}) {
  return <PagedTable label={heading} columns={changeColumns(heading)} rows={changes} />;
}

/** Saves every line of a preview, given the call that makes it. */
export const SavePreviewButton = ({ call }: { call: Call<unknown> }) => (
  <Wrap>
    <DownloadButton
      label={t('changes.saveAll')}
      call={asSheet(call, currentLanguage())}
      saveAs="preview.csv"
    />
  </Wrap>
);

/** These notes sum up for the command line what the lines say of each person. */
const SAID_BY_LINES = ['renumbered', 'leavers', 'reports-to-self', 'officer-cleared'];
/** These go above the lines, where they are read before Confirm. */
const WARNINGS = [
  'changed-for-every-year',
  'former-codes',
  'leaver-kept',
  'officer-not-removed',
  'desk-edit-kept',
];
const FITS_A_GLANCE = 10;

/** A form has no file to name. */
const noteText = (note: ImportNote) => (note.file ? deskWords().note(note) : deskWords().say(note));

interface PreviewProps {
  report: ImportReport;
  /** The call that gave it, with which a long one can be saved whole. */
  call?: Call<unknown>;
}

/** What a form or an upload would change. */
export function Preview({ report: { changes, changeCount, noteDetails, stale }, call }: PreviewProps) {
  const warnings = noteDetails.filter(({ code }) => WARNINGS.includes(code));
  const notes = noteDetails.filter(({ code }) => ![...SAID_BY_LINES, ...WARNINGS].includes(code));
  return (
    <>
      {stale && <Notice tone="warning" text={t('upload.stale')} />}
      {warnings.map((note, index) => (
        <Notice key={index} tone="warning" text={noteText(note)} />
      ))}
      {changeCount === 0 ? (
        <Notice tone="plain" text={t('changes.none')} />
      ) : (
        <ChangeTable changes={changes} />
      )}
      {changeCount > changes.length && (
        <Text>{t('changes.more', counted(changeCount - changes.length))}</Text>
      )}
      {call && changeCount > FITS_A_GLANCE && <SavePreviewButton call={call} />}
      {notes.map((note, index) => (
        <Text key={index} variant="small">
          {noteText(note)}
        </Text>
      ))}
    </>
  );
}
