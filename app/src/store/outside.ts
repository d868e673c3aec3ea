import { t } from 'i18next';
import { config } from '../services/config';

// What screens need from the services that has no state of its own.
export { type AlertTarget, watchAlertTaps } from '../services/alerts';
export { type Failure, isMissing, refusalIn } from '../services/failure';
export type { Write } from '../services/records';
export type { BookEntry, Detail } from '../services/serviceBook';
export { showToast } from '../services/toast';

export const { departmentName } = config;
export const helpContact = () => config.helpContact ?? t('defaultHelpContact');
