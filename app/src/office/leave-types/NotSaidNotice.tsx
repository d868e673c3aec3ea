import type { LeaveType } from '@employee-records/core';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { leaveTypeText } from '../../strings/format';
import { RecordDialog } from '../parts/RecordDialog';
import { useOverview } from '../store';
import { t } from '../strings';
import { answersOf, balanceQuestions, balanceSettings } from './answers';
import { BroughtForwardFiles } from './BroughtForwardFiles';
import { changeLeaveType } from './calls';
import { Questions } from './Questions';

export const useMayChangeTypes = () => useOverview().data?.under === null;

/** Asks what the department has not said about a type's balance, or says who can answer. */
export function NotSaidNotice({ type, onClose }: { type: LeaveType; onClose?(): void }) {
  const mayAnswer = useMayChangeTypes();
  const [answering, setAnswering] = useState(false);
  const questions = [
    ...(type.carryingSaid ? [] : [t('leaveTypes.ask.carriesForward')]),
    ...(type.credited ? [] : [t('leaveTypes.ask.credited')]),
  ];
  function close() {
    setAnswering(false);
    onClose?.();
  }
  return (
    <>
      {questions.length > 0 && (
        <Notice
          tone="warning"
          text={`${leaveTypeText(type)}: ${questions.join(' ')}`}
          detail={t(mayAnswer ? 'leaveTypes.untilSaid' : 'leaveTypes.whoSays')}
          action={
            mayAnswer ? { label: t('leaveTypes.answerNow'), onPress: () => setAnswering(true) } : undefined
          }
        />
      )}
      {answering && (
        <RecordDialog
          title={leaveTypeText(type)}
          blank={answersOf(type)}
          fields={(control) => <Questions control={control} type={type} questions={balanceQuestions} />}
          call={(answers, step) => changeLeaveType(type.code, { ...balanceSettings(answers), ...step })}
          offers={({ report }) => <BroughtForwardFiles report={report} />}
          onClose={close}
        />
      )}
    </>
  );
}
