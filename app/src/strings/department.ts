import { t } from 'i18next';
import { config } from '../config';
import { inLanguage } from './language';

export const departmentName = () => inLanguage(config.departmentName, config.departmentNameHi);

export const helpContact = (): string =>
  inLanguage(config.helpContact, config.helpContactHi) ?? t('defaultHelpContact');
