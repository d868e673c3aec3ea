import { webRoot } from '../package.js';

export interface Settings {
  /** The folder of the app's web build. */
  webRoot: string;
  departmentName?: string;
  helpContact?: string;
  /** The addresses of the TLS proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy?: string;
}

/** The environment's settings, over the given ones. */
export function readSettings(defaults: Partial<Settings> = {}): Settings {
  const { DEPARTMENT_NAME, HELP_CONTACT, TRUST_PROXY } = process.env;
  return {
    webRoot,
    departmentName: DEPARTMENT_NAME || defaults.departmentName,
    helpContact: HELP_CONTACT || defaults.helpContact,
    trustProxy: TRUST_PROXY || undefined,
  };
}
