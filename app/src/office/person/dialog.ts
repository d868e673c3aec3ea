import type { ComponentType } from 'react';
import type { PersonFile } from '@employee-records/core/office';

export interface DialogProps {
  file: PersonFile;
  /** Of what the dialog is about: the person, or one of their applications or handovers. */
  id: string;
  onClose(): void;
}

export interface SectionProps {
  file: PersonFile;
  /** False on the clerk's own page. */
  mayChange: boolean;
  ask(Dialog: ComponentType<DialogProps>, id?: string): () => void;
}
