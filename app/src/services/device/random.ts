import { bytesToHex } from '@noble/ciphers/utils.js';
import { getRandomValues } from './entropy';

export const randomBytes = (length: number): Uint8Array => getRandomValues(new Uint8Array(length));
export const randomKey = (): string => bytesToHex(randomBytes(16));
