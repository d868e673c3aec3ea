import type { Person } from '@employee-records/core';
import { useMe } from '../../store/session/profile';
import { useOverview } from '../store';
import { t } from '../strings';

export const NO_OFFICER = 'none';

/** Who can be chosen as an officer for, or in place of, this person. */
export function useCandidates(id?: string) {
  const clerkId = useMe().data?.employee.id;
  return (person: Person) => person.active && person.id !== id && person.id !== clerkId;
}

/** Someone with no officer is in no officer's line, so only a clerk for everyone is offered that. */
export const useNoOfficerChoice = () =>
  useOverview().data?.under === null ? [{ value: NO_OFFICER, label: t('officer.none') }] : [];
