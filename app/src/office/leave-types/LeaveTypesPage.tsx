import type { LeaveTypeSettings } from '@employee-records/core/office';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { TextField } from '../../components/form/TextField';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { leaveTypeText } from '../../strings/format';
import { Wrap } from '../parts/arrangement';
import { useLeaveTypeName } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import { useRead } from '../store';
import { t } from '../strings';
import {
  answersOf,
  type CHOICES,
  type Choice,
  isChoice,
  NEW_TYPE,
  type Question,
  questionsFor,
  settingsOf,
} from './answers';
import { BroughtForwardFiles } from './BroughtForwardFiles';
import { addLeaveType, changeLeaveType, getLeaveTypes } from './calls';
import { useMayChangeTypes } from './NotSaidNotice';
import { Questions, useOtherTypes } from './Questions';

function TypeDialog({ type, onClose }: { type?: LeaveTypeSettings; onClose(): void }) {
  const otherType = useOtherTypes(type)[0]?.value ?? '';
  return (
    <RecordDialog
      title={type ? leaveTypeText(type) : t('leaveTypes.add')}
      blank={{ ...(type ? answersOf(type) : NEW_TYPE), otherType: type?.chargedTo ?? otherType }}
      fields={(control) => (
        <>
          {!type && (
            <TextField
              control={control}
              name="code"
              label={t('leaveTypes.code')}
              autoCapitalize="characters"
            />
          )}
          <TextField control={control} name="name" label={t('leaveTypes.name')} />
          <TextField control={control} name="nameHi" label={t('leaveTypes.nameHi')} />
          <Questions control={control} type={type} questions={questionsFor} />
        </>
      )}
      call={(answers, step) =>
        type
          ? changeLeaveType(type.code, { ...settingsOf(answers), ...step })
          : addLeaveType({ ...settingsOf(answers), code: answers.code, ...step })
      }
      offers={({ report }) => <BroughtForwardFiles report={report} />}
      onClose={onClose}
    />
  );
}

function TypeCard({ type }: { type: LeaveTypeSettings }) {
  const mayChange = useMayChangeTypes();
  const typeName = useLeaveTypeName();
  const [editing, setEditing] = useState(false);
  const [offering, setOffering] = useState<boolean>();
  const answers = answersOf({
    ...type,
    entersBook: type.entersBook ?? (!type.allowsHalfDay && type.countsHolidays),
  });
  function answerTo(question: Question): string {
    const answer = answers[question] ?? '';
    if (isChoice(question)) return t(`leaveTypes.answer.${answer as (typeof CHOICES)[Choice][number]}`);
    return question === 'otherType' ? typeName(answer) : answer || t(`leaveTypes.blank.${question}`);
  }
  const title = `${leaveTypeText(type)} (${type.code})`;
  return (
    <Card title={type.offered ? title : `${title} · ${t('leaveTypes.retired')}`}>
      <Facts
        facts={questionsFor(answers).map((question) => [t(`leaveTypes.ask.${question}`), answerTo(question)])}
      />
      {mayChange && (
        <Wrap>
          <Button look="outline" label={t('leaveTypes.edit')} onPress={() => setEditing(true)} />
          <Button
            look="outline"
            label={t(type.offered ? 'leaveTypes.retire' : 'leaveTypes.offerAgain')}
            onPress={() => setOffering(!type.offered)}
          />
        </Wrap>
      )}
      {editing && <TypeDialog type={type} onClose={() => setEditing(false)} />}
      {offering !== undefined && (
        <RecordDialog
          title={title}
          blank={{}}
          call={(_, step) => changeLeaveType(type.code, { offered: offering, ...step })}
          onClose={() => setOffering(undefined)}
        />
      )}
    </Card>
  );
}

export function LeaveTypesPage() {
  const source = useRead(getLeaveTypes());
  const mayChange = useMayChangeTypes();
  const [adding, setAdding] = useState(false);
  if (!source.data) return <NotYet source={source} />;
  return (
    <>
      <Text>{t(mayChange ? 'leaveTypes.help' : 'leaveTypes.readOnly')}</Text>
      {mayChange && (
        <Wrap>
          <Button label={t('leaveTypes.add')} onPress={() => setAdding(true)} />
        </Wrap>
      )}
      <Wrap width={480}>
        {source.data.items.map((type) => (
          <TypeCard key={type.code} type={type} />
        ))}
      </Wrap>
      {adding && <TypeDialog onClose={() => setAdding(false)} />}
    </>
  );
}
