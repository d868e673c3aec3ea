export { useApplication, useApplications } from './applications';
export { useApprovals, useReview } from './approvals';
export { useBalances, useLedger } from './balances';
export { useBook } from './service-book';
export { useMe } from './session/profile';
export { type Source, useSyncOnOpening as useFreshStanding } from './source';
