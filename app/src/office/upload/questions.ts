import type { UploadAnswers, UploadReport } from '@employee-records/core/office';

/** For what a kind of record asks about an upload. */
export interface QuestionProps {
  /** The latest preview, which may have faults. */
  report: UploadReport;
  answers: UploadAnswers;
  /** Adds to the answers, and previews again. */
  onAnswer(more: UploadAnswers): void;
  disabled: boolean;
}
