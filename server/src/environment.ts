import * as z from 'zod';
import { CommandError } from './command-error.js';

export const DATABASE_URL_ADVICE =
  'Set DATABASE_URL to a PostgreSQL address, such as postgres://user@host/records.';

const networks = z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]));

const environment = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, DATABASE_URL_ADVICE),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => networks.safeParse(list.trim().split(/\s*,\s*/)).success,
        "Set TRUST_PROXY to the proxy's addresses or networks, such as 127.0.0.1,10.0.0.0/24.",
      ),
    DEPARTMENT_NAME: z.string(),
    DEPARTMENT_NAME_HI: z.string(),
    HELP_CONTACT: z.string(),
    HELP_CONTACT_HI: z.string(),
  })
  .partial();

/** Empty counts as not set. Only what is read is checked, so another program's DATABASE_URL cannot stop the demo. */
export function fromEnvironment(name: keyof typeof environment.shape): string | undefined {
  const { data, error } = environment.shape[name].safeParse(process.env[name] || undefined);
  if (error) throw new CommandError(error.issues[0]?.message);
  return data;
}
