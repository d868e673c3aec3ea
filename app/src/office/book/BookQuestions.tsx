import { LIMITS } from '@employee-records/core';
import type {
  BookAnswers,
  BookReport,
  EntryAnswer,
  EntryChange,
  EntryQuestion,
} from '@employee-records/core/office';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { RadioGroup } from '../../components/form/RadioGroup';
import { TextBox } from '../../components/form/TextBox';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { EntryCard } from '../../screens/service-book/EntryRow';
import { Wrap } from '../parts/arrangement';
import { type Column, PagedTable } from '../parts/Table';
import { t } from '../strings';
import type { QuestionProps } from '../upload/questions';
import { readPreviewed } from './calls';
import { EntryChangeView, More } from './EntryChanges';
import { sectionName } from './entryDialogs';

const optionsOf = (...answers: EntryAnswer[]) =>
  answers.map((value) => ({ value, label: t(`bookUpload.answers.${value}`) }));

const whose = ({ name, employeeCode }: EntryChange | EntryQuestion) => `${name} (${employeeCode})`;

interface OneProps {
  question: EntryQuestion;
  answer: EntryAnswer | undefined;
  onChange(answer: EntryAnswer): void;
}

function Question({ question, answer, onChange }: OneProps) {
  const { stored, given, several, name } = question;
  return (
    <View style={layout.stack}>
      <Text variant="strong" level={3}>
        {whose(question)} · {sectionName(given.section)}
      </Text>
      <Wrap width={280}>
        <EntryCard entry={readPreviewed(stored)} singledOut={t('bookUpload.stored')} />
        <EntryCard entry={readPreviewed(given)} singledOut={t('bookUpload.given')} />
      </Wrap>
      {several && <Notice tone="warning" text={t('bookUpload.several')} />}
      <RadioGroup
        label={t('bookUpload.forOne', { title: given.title, name })}
        options={optionsOf('correction', 'another', 'misfiled')}
        value={answer ?? ''}
        onChange={onChange}
      />
    </View>
  );
}

const NO_ANSWERS: BookAnswers = { each: {}, reason: null };

/** The answers are gathered here, since each preview sends the files again. */
function Questions({ book, answers, onAnswer, disabled }: QuestionProps & { book: BookReport }) {
  const [given, give] = useState(answers.book ?? NO_ANSWERS);
  const { each, all, reason } = given;
  const answerTo = ({ key, several }: EntryQuestion) =>
    each[key] ?? (several && all !== 'another' ? undefined : all);
  return (
    <Card title={t('bookUpload.questions')}>
      <Text variant="small">{t('bookUpload.help')}</Text>
      {book.questionCount > 1 && (
        <Field label={t('bookUpload.forAll')} error={undefined}>
          <RadioGroup
            label={t('bookUpload.forAll')}
            options={optionsOf('correction', 'another')}
            value={all ?? ''}
            onChange={(answer) => give({ ...given, all: answer })}
          />
        </Field>
      )}
      {book.questions.map((question) => (
        <Question
          key={question.key}
          question={question}
          answer={answerTo(question)}
          onChange={(answer) => give({ ...given, each: { ...each, [question.key]: answer } })}
        />
      ))}
      <More shown={book.questions} total={book.questionCount} />
      <Field label={t('bookUpload.reason')} error={undefined}>
        <TextBox
          aria-label={t('bookUpload.reason')}
          value={reason ?? ''}
          maxLength={LIMITS.longText}
          onChangeText={(text) => give({ ...given, reason: text })}
        />
      </Field>
      <Wrap>
        <Button label={t('bookUpload.apply')} busy={disabled} onPress={() => onAnswer({ book: given })} />
      </Wrap>
    </Card>
  );
}

/** On the upload page: the rows that may be corrections, and then the entries as the upload would leave them. */
export function BookQuestions(props: QuestionProps) {
  const { book, faultCount } = props.report;
  if (!book) return null;
  const columns: Column<EntryChange>[] = [
    [
      t('changes.who'),
      2,
      (change) => `${whose(change)} · ${sectionName((change.after ?? change.before)?.section ?? 'personal')}`,
    ],
    [t('changes.title'), 3, (change) => <EntryChangeView {...change} />],
  ];
  return (
    <>
      {book.questions.some(({ answer }) => answer === null) ? (
        <Questions {...props} book={book} />
      ) : (
        book.questionCount > 0 && (
          <Wrap>
            <Button
              look="outline"
              label={t('bookUpload.again')}
              disabled={props.disabled}
              onPress={() => props.onAnswer({ book: NO_ANSWERS })}
            />
          </Wrap>
        )
      )}
      {faultCount === 0 && book.changeCount > 0 && (
        <Card title={t('bookUpload.changes')}>
          <PagedTable label={t('bookUpload.changes')} columns={columns} rows={book.changes} />
          <More shown={book.changes} total={book.changeCount} />
        </Card>
      )}
    </>
  );
}
