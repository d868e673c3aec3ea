import { Checkbox } from '../../components/form/Checkbox';
import { counted, t } from '../strings';
import type { QuestionProps } from '../upload/questions';

/** For an upload that changes someone's officer. */
export function MoveOffer({ report: { movableApplications }, answers, onAnswer, disabled }: QuestionProps) {
  if (movableApplications === 0) return null;
  return (
    <Checkbox
      label={t('officer.reassign', counted(movableApplications))}
      checked={Boolean(answers.moveApplications)}
      onChange={(moveApplications) => disabled || onAnswer({ moveApplications })}
    />
  );
}
