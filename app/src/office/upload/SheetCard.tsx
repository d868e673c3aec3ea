import { IMPORT_TABLES, type ImportFault } from '@employee-records/core/import-messages';
import {
  DETAIL,
  IGNORE,
  MARK_MEANINGS,
  REMARK,
  type SheetAnswers,
  type SheetKind,
  type ShownSheet,
} from '@employee-records/core/office';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { RadioGroup } from '../../components/form/RadioGroup';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Wrap } from '../parts/arrangement';
import { deskWords } from '../parts/Preview';
import { t } from '../strings';
import { Choice } from './Choice';
import { FirstRows } from './FirstRows';
import { MissingValues } from './MissingValues';

interface Props {
  sheet: ShownSheet;
  questions: ImportFault[];
  answers: SheetAnswers;
  disabled: boolean;
  onAnswer(more: SheetAnswers): void;
}

const placeName = (place: number) => `#${place + 1}`;

function TableAndHeader({ sheet, answers, disabled, onAnswer }: Props) {
  const table = answers.table ?? sheet.table;
  const tables: { value: SheetKind; label: string }[] = [
    ...IMPORT_TABLES.map((value) => ({ value, label: deskWords().table(value) })),
    { value: IGNORE, label: t('upload.leaveOut') },
  ];
  const rows = [
    ...sheet.firstRows.map(({ number, text }) => ({ value: String(number), label: `${number}: ${text}` })),
    { value: '0', label: t('upload.noHeader') },
  ];
  return (
    <Wrap width={260}>
      <Field label={t('upload.table')} error={undefined}>
        <Choice
          label={t('upload.table')}
          value={table}
          options={tables}
          disabled={disabled}
          onChange={(table) => onAnswer({ table, columns: [], values: {}, marks: {} })}
        />
      </Field>
      {table !== IGNORE && (
        <Field label={t('upload.headerRow')} error={undefined}>
          <Choice
            label={t('upload.headerRow')}
            value={String(answers.headerRow ?? sheet.headerRow)}
            options={rows}
            disabled={disabled}
            onChange={(row) => onAnswer({ headerRow: Number(row) })}
          />
        </Field>
      )}
    </Wrap>
  );
}

/** What each remark or group heading says of its rows. */
function MarkQuestions({ sheet, answers, disabled, onAnswer }: Props) {
  const meanings = MARK_MEANINGS[sheet.table === 'holidays' ? 'holidays' : 'employees'];
  return sheet.marks.map(({ text, example, meaning }) => (
    <Field key={text} prominent label={t('upload.marked', { text, example })} error={undefined}>
      <RadioGroup
        label={t('upload.marked', { text, example })}
        options={meanings.map((value) => ({ value, label: t(`upload.meanings.${value}`) }))}
        value={answers.marks?.[text] ?? meaning ?? ''}
        disabled={disabled}
        onChange={(chosen) => onAnswer({ marks: { ...answers.marks, [text]: chosen } })}
      />
    </Field>
  ));
}

/** One sheet: its first rows, how they were read, and whatever has to be asked about it. */
export function SheetCard(props: Props) {
  const { sheet, questions, answers, disabled, onAnswer } = props;
  const words = deskWords();
  const chosen = new Map(answers.columns);
  const readings = sheet.columns.map(
    ({ readAs, mayBe }, place) => chosen.get(placeName(place)) ?? (mayBe ? null : readAs),
  );

  /** A column of the table is in one place only. The table is fixed too, so that it cannot turn into another. */
  function choose(place: number, readAs: string) {
    const displaced = [DETAIL, REMARK, IGNORE].includes(readAs)
      ? []
      : readings.flatMap((other, at) => (other === readAs ? [at] : []));
    const columns = new Map([
      ...chosen,
      ...displaced.map((at) => [placeName(at), IGNORE] as const),
      [placeName(place), readAs],
    ]);
    onAnswer({ table: answers.table ?? sheet.table ?? undefined, columns: [...columns] });
  }

  return (
    <Card title={[sheet.file, sheet.sheet].filter(Boolean).join(' · ')}>
      {questions.map((question, index) => (
        <Notice key={index} tone="warning" text={words.say(question)} />
      ))}
      <TableAndHeader {...props} />
      {sheet.remembered && <Text variant="small">{t('upload.remembered')}</Text>}
      {sheet.table !== IGNORE && (
        <FirstRows sheet={sheet} readings={readings} disabled={disabled} onChoose={choose} />
      )}
      {sheet.columns.map(({ heading, mayBe }, place) => {
        if (mayBe !== 'joined_on' && mayBe !== 'left_on') return null;
        const label = t('upload.mayBe', { heading, column: words.field(mayBe) });
        const options = [
          { value: mayBe, label: t('upload.yes') },
          { value: IGNORE, label: t('upload.no') },
        ];
        return (
          <Field key={place} prominent label={label} error={undefined}>
            <Text variant="small">{t(`upload.mayBeHelp.${mayBe}`)}</Text>
            <RadioGroup
              label={label}
              options={options}
              value={readings[place] ?? ''}
              disabled={disabled}
              onChange={(readAs) => choose(place, readAs)}
            />
          </Field>
        );
      })}
      <MarkQuestions {...props} />
      <MissingValues
        key={sheet.table}
        lacks={sheet.lacks}
        askedFor={questions.map(({ column }) => column)}
        values={answers.values ?? {}}
        disabled={disabled}
        onValues={(values) => onAnswer({ values })}
      />
    </Card>
  );
}
