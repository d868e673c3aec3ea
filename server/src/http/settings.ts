import * as z from 'zod';
import { CommandError } from '../command-error.js';
import { webRoot } from '../package.js';

export interface Settings {
  /** The folder of the app's web build. */
  webRoot: string;
  departmentName?: string;
  helpContact?: string;
  /** The addresses of the TLS proxies whose `X-Forwarded-For` is believed, separated by commas. */
  trustProxy?: string;
}

const proxies = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

/** The environment's settings, over the given ones. */
export function readSettings(defaults: Partial<Settings> = {}): Settings {
  const { DEPARTMENT_NAME, HELP_CONTACT, TRUST_PROXY } = process.env;
  if (TRUST_PROXY && !proxies.safeParse(TRUST_PROXY.trim().split(/\s*,\s*/)).success) {
    throw new CommandError(
      "Set TRUST_PROXY to the proxy's addresses or networks, such as 127.0.0.1,10.0.0.0/24.",
    );
  }
  return {
    webRoot,
    departmentName: DEPARTMENT_NAME || defaults.departmentName,
    helpContact: HELP_CONTACT || defaults.helpContact,
    trustProxy: TRUST_PROXY || undefined,
  };
}
