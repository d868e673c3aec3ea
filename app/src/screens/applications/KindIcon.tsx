import type { Application, LeaveType } from '@employee-records/core';
import {
  mdiBabyCarriage,
  mdiBeach,
  mdiCashOff,
  mdiCircleHalfFull,
  mdiCoffeeOutline,
  mdiHumanMaleChild,
  mdiMedicalBag,
  mdiSchool,
  mdiStarOutline,
  mdiSwapHorizontal,
} from '@mdi/js';
import { Icon } from '../../components/Icon';

/** Departments make up their own codes, so a kind is told by its name, in either script. The first match wins. */
const PICTURES: [name: RegExp, path: string][] = [
  [/maternity|paternity|adoption|प्रसूति|मातृत्व|पितृत्व/i, mdiBabyCarriage],
  [/child|शिशु|संतान|बाल्य/i, mdiHumanMaleChild],
  [/commuted|परिवर्तित/i, mdiSwapHorizontal],
  [/medical|sick|hospital|चिकित्सा/i, mdiMedicalBag],
  [/half|अर्ध|अर्द्ध/i, mdiCircleHalfFull],
  [/extra.?ordinary|unpaid|without pay|असाधारण|अवैतनिक/i, mdiCashOff],
  [/study|अध्ययन/i, mdiSchool],
  [/special|restricted|optional|विशेष|ऐच्छिक/i, mdiStarOutline],
  [/casual|आकस्मिक/i, mdiCoffeeOutline],
  [/earned|privilege|अर्जित|उपार्जित/i, mdiBeach],
];

export function LeaveIcon({ type, size }: { type: Pick<LeaveType, 'name'>; size?: number }) {
  const path = PICTURES.find(([name]) => name.test(type.name))?.[1];
  return <Icon name={path ? { path } : 'leave'} size={size} />;
}

export function KindIcon({ application, size }: { application: Application; size?: number }) {
  if (application.kind === 'tour') return <Icon name="tour" size={size} />;
  return <LeaveIcon type={{ name: application.leaveTypeName }} size={size} />;
}
