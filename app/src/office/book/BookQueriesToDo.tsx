import type { OpenQuery } from '@employee-records/core/office';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import type { BookEntry } from '../../store/service-book';
import { Wrap } from '../parts/arrangement';
import { PersonRow } from '../parts/PersonRow';
import { SendingStatus } from '../parts/sending';
import { useOverview, useRead } from '../store';
import { counted, countText, t } from '../strings';
import { getBook, getOpenQueries } from './calls';
import {
  AddEntryDialog,
  AnswerDialog,
  CorrectDialog,
  sectionName,
  StrikeDialog,
  WaitingDialog,
} from './entryDialogs';
import { reportedText } from './EntryFields';

const SHOWN = 20;

interface Props {
  query: OpenQuery;
  Form: typeof CorrectDialog;
  onClose(): void;
}

/** Opens the book for the reported entry, and holds that as it was first seen. */
function ReportedEntryDialog({ query, Form, onClose }: Props) {
  const [entry, hold] = useState<BookEntry>();
  const source = useRead(getBook(query.person.id), { skip: entry !== undefined });
  const found = source.data?.entries.find(({ id }) => id === query.entryId);
  if (found && !entry) hold(found);
  if (entry) return <Form personId={query.person.id} entry={entry} query={query} onClose={onClose} />;
  if (source.data) return <AnswerDialog query={query} onClose={onClose} />;
  return <WaitingDialog title={t('translation:book.title')} source={source} onClose={onClose} />;
}

function QueryRow({ query, show }: { query: OpenQuery; show(dialog?: ReactNode): void }) {
  const { person, section, entryId, entryTitle } = query;
  const shared = { query, onClose: () => show() };
  const change = (Form: Props['Form']) => () => show(<ReportedEntryDialog {...shared} Form={Form} />);
  const subject = entryTitle ?? t(entryId ? 'bookQueries.gone' : 'translation:book.report.missing');
  return (
    <View style={layout.stack}>
      <PersonRow person={person} remark={`${sectionName(section)} · ${subject}`} />
      <Text selectable>{reportedText(query)}</Text>
      <Wrap>
        {entryTitle !== null && <Button label={t('keeping.correct')} onPress={change(CorrectDialog)} />}
        {entryTitle !== null && (
          <Button look="dangerOutline" label={t('keeping.strike')} onPress={change(StrikeDialog)} />
        )}
        {entryId === null && (
          <Button
            label={t('keeping.add')}
            onPress={() => show(<AddEntryDialog {...shared} personId={person.id} draft={{ section }} />)}
          />
        )}
        <Button
          look="outline"
          label={t('bookQueries.answer')}
          onPress={() => show(<AnswerDialog {...shared} />)}
        />
      </Wrap>
    </View>
  );
}

/** A dialog is held here, since its report leaves the list as soon as it is dealt with. */
export function BookQueriesToDo() {
  const keepsBooks = useOverview().data?.books;
  const { data, failure } = useRead(getOpenQueries(SHOWN), { skip: !keepsBooks });
  const [dialog, setDialog] = useState<ReactNode>();
  return (
    <>
      <SendingStatus sender={{ error: failure }} />
      {data && data.total > 0 && (
        <Card title={`${t('bookQueries.title')} (${countText(data.total)})`}>
          <Text variant="small">{t('bookQueries.help')}</Text>
          {data.items.map((query) => (
            <QueryRow key={query.id} query={query} show={setDialog} />
          ))}
          {data.total > SHOWN && <Text>{t('bookQueries.moreWaiting', counted(data.total - SHOWN))}</Text>}
        </Card>
      )}
      {dialog}
    </>
  );
}
