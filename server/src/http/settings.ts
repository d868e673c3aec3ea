import { fromEnvironment } from '../environment.js';
import { webRoot } from '../package.js';

/** What the web app says of the department. */
export interface AppSettings {
  departmentName?: string;
  departmentNameHi?: string;
  helpContact?: string;
  helpContactHi?: string;
}

export interface Settings extends AppSettings {
  /** The folder of the app's web build. */
  webRoot: string;
  /** The addresses of the TLS proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy?: string;
}

/** The environment's settings, over the given ones. A given Hindi text goes when its English one is replaced. */
export function readSettings(defaults: AppSettings = {}): Settings {
  const name = fromEnvironment('DEPARTMENT_NAME');
  const contact = fromEnvironment('HELP_CONTACT');
  return {
    webRoot,
    departmentName: name ?? defaults.departmentName,
    departmentNameHi: fromEnvironment('DEPARTMENT_NAME_HI') ?? (name ? undefined : defaults.departmentNameHi),
    helpContact: contact ?? defaults.helpContact,
    helpContactHi: fromEnvironment('HELP_CONTACT_HI') ?? (contact ? undefined : defaults.helpContactHi),
    trustProxy: fromEnvironment('TRUST_PROXY'),
  };
}
