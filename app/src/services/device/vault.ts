import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { randomBytes } from './random';
import { secrets, deviceStorage } from './storage';

const KEY_BYTES = 32;
const NONCE_BYTES = 24;

/** Android cannot read back an entry of about 2 MB, and holds 6 MB in all. */
const LARGEST_ENTRY = 1_500_000;

/** One employee's encrypted entries. Operations run in the order they are asked for. */
export interface Vault {
  /** Every entry whose name starts so. One that is damaged, or was moved here, is dropped. Fails if storage does. */
  read(prefix: string): Promise<unknown[]>;
  write(name: string, value: unknown): Promise<void>;
  remove(prefix: string): Promise<void>;
  /** Whether a name in the device's storage is that of an entry here whose own name starts so. */
  holds(storedName: string, prefix: string): boolean;
  /** Removes every entry, and the key. */
  destroy(): Promise<void>;
}

async function keyNamed(name: string): Promise<Uint8Array> {
  const stored = await secrets.get(name);
  if (stored) return toByteArray(stored);
  const key = randomBytes(KEY_BYTES);
  await secrets.set(name, fromByteArray(key));
  return key;
}

const placeOf = (employeeId: string, name: string) => `vault/${employeeId}/${name}`;

export const hasVault = async (employeeId: string): Promise<boolean> =>
  (await deviceStorage.names()).some((name) => name.startsWith(placeOf(employeeId, '')));

export async function openVault(employeeId: string): Promise<Vault> {
  const keyName = `key.${employeeId}`;
  const key = await keyNamed(keyName);
  const place = (name: string) => placeOf(employeeId, name);
  const placesUnder = async (prefix: string) =>
    (await deviceStorage.names()).filter((name) => name.startsWith(place(prefix)));

  function seal(at: string, value: unknown): string {
    const nonce = randomBytes(NONCE_BYTES);
    const packed = deflateSync(strToU8(JSON.stringify(value)), { level: 1 });
    return fromByteArray(concatBytes(nonce, xchacha20poly1305(key, nonce, strToU8(at)).encrypt(packed)));
  }

  async function unseal(at: string): Promise<unknown[]> {
    // A failed read says nothing about the entry, so it is tried again, and never leads to a removal.
    const stored = await deviceStorage.get(at).catch(() => deviceStorage.get(at));
    try {
      const sealed = toByteArray(stored ?? '');
      const cipher = xchacha20poly1305(key, sealed.slice(0, NONCE_BYTES), strToU8(at));
      return [JSON.parse(strFromU8(inflateSync(cipher.decrypt(sealed.slice(NONCE_BYTES)))))];
    } catch {
      await deviceStorage.remove(at);
      return [];
    }
  }

  let queue: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  const remove = (prefix: string) =>
    inTurn(async () => {
      await Promise.all((await placesUnder(prefix)).map(deviceStorage.remove));
    });

  return {
    read: (prefix) => inTurn(async () => (await Promise.all((await placesUnder(prefix)).map(unseal))).flat()),
    write: (name, value) =>
      inTurn(() => {
        const sealed = seal(place(name), value);
        return sealed.length > LARGEST_ENTRY
          ? deviceStorage.remove(place(name))
          : deviceStorage.set(place(name), sealed);
      }),
    remove,
    holds: (storedName, prefix) => storedName.startsWith(place(prefix)),
    async destroy() {
      await Promise.all([secrets.remove(keyName), remove('')]);
    },
  };
}
