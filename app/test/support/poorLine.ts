import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';

export const FATES = ['answered', 'request lost', 'reply lost', 'bad gateway', 'arrives late'] as const;

const isWrite = (request) => Boolean(request.headers['Idempotency-Key']);
const everythingStored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

/**
 * Puts an unreliable network between the app and its server. Call it before the app is loaded, and
 * `detach` afterwards, so that the test's own calls stay reliable.
 */
export function poorLine() {
  const original = axios.defaults.adapter;
  const http = axios.getAdapter('http');
  let underWay = 0;

  async function deliver(request) {
    const reply = await http({ ...request, signal: undefined });
    if (isWrite(request) && reply.status < 300) line.onCarriedOut(request, reply);
    return reply;
  }

  async function carry(request) {
    if (!isWrite(request)) {
      if (line.readsFail) throw new Error('No signal');
      return deliver(request);
    }
    const fate = line.nextWrite;
    line.nextWrite = 'answered';
    line.storedAtSending ??= await everythingStored();
    if (fate === 'arrives late') line.late.push(() => deliver(request));
    if (fate === 'arrives late' || fate === 'request lost') throw new Error('No signal');
    const reply = await deliver(request);
    if (fate === 'reply lost') throw new Error('No signal');
    return fate === 'bad gateway' ? { ...reply, status: 502, data: '' } : reply;
  }

  const line = {
    nextWrite: 'answered' as (typeof FATES)[number],
    readsFail: false,
    /** Requests still on their way. Calling one makes it arrive. */
    late: [],
    /** What the device held as a write left: all that a kill at that moment leaves. */
    storedAtSending: undefined,
    onCarriedOut: undefined,
    detach: () => void (axios.defaults.adapter = original),
    /** Waits until the app has had every answer and asks for nothing more. */
    async quiet() {
      for (let idleTurns = 0; idleTurns < 3; idleTurns = underWay > 0 ? 0 : idleTurns + 1) {
        await new Promise((resolve) => setTimeout(resolve, 1));
      }
    },
  };

  axios.defaults.adapter = (request) => {
    underWay++;
    return carry(request).finally(() => underWay--);
  };
  return line;
}
