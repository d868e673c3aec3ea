import type { PersonFile } from '@employee-records/core/office';

export interface DialogProps {
  file: PersonFile;
  /** Of what the dialog is about: the person, or one of their applications or handovers. */
  id: string;
  onClose(): void;
}
