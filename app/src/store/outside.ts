export { type AlertTarget, watchAlertTaps } from '../services/device/alerts';
export { showToast } from '../services/device/toast';
export { type Failure, isMissing, refusalIn } from '../services/failure';
export { helpContact } from '../strings/department';
export type { BookEntry, Detail } from './service-book';
