import type { UploadAnswers, UploadReport } from '@employee-records/core/office';
import type { ComponentType } from 'react';

export interface QuestionProps {
  /** The latest preview, which may have faults. */
  report: UploadReport;
  answers: UploadAnswers;
  /** Adds to the answers, and previews again. */
  onAnswer(more: UploadAnswers): void;
  disabled: boolean;
}

/** What each kind of record asks about an upload. One with nothing to ask draws nothing. */
export const QUESTIONS: ComponentType<QuestionProps>[] = [];
