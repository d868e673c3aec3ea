import { type Employee, type Section, SECTIONS } from '@employee-records/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { PRINTER, PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { bookPaper } from '../../screens/service-book/bookPaper';
import { EntryRow } from '../../screens/service-book/EntryRow';
import { Corrections, Removals } from '../../screens/service-book/History';
import { removedFrom, SECTION_LOOK, showBook } from '../../screens/service-book/sections';
import type { Book, BookEntry, PastEntry } from '../../store/service-book';
import { Wrap } from '../parts/arrangement';
import type { SectionProps } from '../person/dialog';
import { useOverview, useRead } from '../store';
import { t } from '../strings';
import { getBook } from './calls';
import { AddEntryDialog, CorrectDialog, MisfiledDialog, sectionName, StrikeDialog } from './entryDialogs';
import { reportedText } from './EntryFields';

const AT_A_TIME = 20;

interface Props {
  employee: Employee;
  mayChange: boolean;
}

function BookPages({ employee, mayChange, stored, checkedAt }: Props & { stored: Book; checkedAt: string }) {
  const book = showBook(stored, useOverview().data?.leaveTypes ?? []);
  const [{ section, count }, show] = useState({ section: 'personal' as Section, count: AT_A_TIME });
  const [dialog, setDialog] = useState<ReactNode>();
  const about = { personId: employee.id, onClose: () => setDialog(undefined) };
  const entries = book.sections[section];
  const openQueryOn = (entryId: string | null) =>
    book.queries.find(
      (query) => query.status === 'open' && query.entryId === entryId && query.section === section,
    );

  /** A form opens on the entry as it is stored, not as it is translated. */
  const change = (Form: typeof CorrectDialog, id: string) => () =>
    setDialog(
      <Form
        {...about}
        entry={stored.entries.find((entry) => entry.id === id) as BookEntry}
        query={openQueryOn(id)}
      />,
    );

  const hide = ({ id, misfiled }: PastEntry) =>
    mayChange &&
    !misfiled && (
      <Button
        look="outline"
        label={t('keeping.misfiled')}
        onPress={() => setDialog(<MisfiledDialog {...about} changeId={id} />)}
      />
    );

  return (
    <>
      <Choices
        look="chips"
        label={t('translation:book.tabs')}
        options={SECTIONS.map((value) => ({
          value,
          label: t('translation:common.counted', {
            label: sectionName(value),
            count: book.sections[value].length,
          }),
        }))}
        value={section}
        onChange={(chosen) => show({ section: chosen, count: AT_A_TIME })}
      />
      {!mayChange && <Notice tone="plain" text={t('keeping.own')} />}
      <Wrap>
        {mayChange && (
          <Button
            icon="plus"
            label={t('keeping.add')}
            onPress={() =>
              setDialog(<AddEntryDialog {...about} draft={{ section }} query={openQueryOn(null)} />)
            }
          />
        )}
        <PrintButton
          icon={PRINTER}
          label={t('translation:book.print')}
          paper={() =>
            bookPaper({
              employee,
              book: book.sections,
              sections: SECTIONS,
              checkedAt,
              copy: t('keeping.officeCopy'),
            })
          }
        />
        <Removals changes={removedFrom(book, section)} action={hide} />
      </Wrap>
      {entries.length === 0 && (
        <Placeholder icon={SECTION_LOOK[section].icon} title={t('translation:book.empty')} />
      )}
      <View style={styles.entries}>
        {entries.slice(0, count).map((entry, index) => {
          const query = openQueryOn(entry.id);
          return (
            <EntryRow key={entry.id} entry={entry} previous={entries[index - 1]} newest={index === 0}>
              {query && <Notice tone="warning" text={reportedText(query)} />}
              <View style={layout.spread}>
                {mayChange && (
                  <Wrap>
                    <Button
                      look="outline"
                      label={t('keeping.correct')}
                      onPress={change(CorrectDialog, entry.id)}
                    />
                    <Button
                      look="dangerOutline"
                      label={t('keeping.strike')}
                      onPress={change(StrikeDialog, entry.id)}
                    />
                  </Wrap>
                )}
                <Corrections entry={entry} changes={book.changes.get(entry.id) ?? []} action={hide} />
              </View>
            </EntryRow>
          );
        })}
        {entries.length > count && (
          <Button
            look="outline"
            label={t('keeping.showMore')}
            onPress={() => show({ section, count: 2 * count })}
          />
        )}
      </View>
      {dialog}
    </>
  );
}

function OpenBook(props: Props) {
  const source = useRead(getBook(props.employee.id));
  const { data, checkedAt } = source;
  return data && checkedAt ? (
    <BookPages {...props} stored={data} checkedAt={checkedAt} />
  ) : (
    <NotYet source={source} />
  );
}

/** The book stays shut until it is asked for, because opening it is logged. */
export function BookCard({ file: { employee }, mayChange }: SectionProps) {
  const [open, setOpen] = useState(false);
  if (!useOverview().data?.books) return null;
  return (
    <Card title={t('translation:book.title')}>
      {open ? (
        <OpenBook employee={employee} mayChange={mayChange} />
      ) : (
        <View style={layout.spread}>
          <Button look="outline" icon="book" label={t('keeping.open')} onPress={() => setOpen(true)} />
          <Text variant="small">{t('keeping.logged')}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ entries: { maxWidth: 760 } });
