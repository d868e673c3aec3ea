import { type Host, listened } from './host';

interface Request {
  method: string;
  url: string;
  headers: HeadersInit;
  data: { string?: string };
  timeout: number;
}

/** React Native's Networking module, over real HTTP. It reaches the test's server and nothing else. */
export function networking({ device, timers, requests, emit, fault }: Host) {
  let lastId = 0;

  function abortRequest(id: number) {
    requests.get(id)?.abort();
    requests.delete(id);
  }

  function complete(id: number, ...error: [message?: string, timedOut?: boolean]) {
    if (!requests.has(id)) return;
    abortRequest(id);
    emit('didCompleteNetworkResponse', [id, ...error]);
  }

  async function exchange(id: number, { method, url, headers, data }: Request, signal: AbortSignal) {
    const ours = url.startsWith(`${device.apiUrl}/`);
    if (!ours) fault(`Request to ${url}`);
    if (!ours || device.airplaneMode) throw new Error('Unable to resolve host');
    const reply = await fetch(url, { method, headers, body: data.string, signal });
    const text = await reply.text();
    emit('didReceiveNetworkResponse', [id, reply.status, Object.fromEntries(reply.headers), url]);
    emit('didReceiveNetworkData', [id, text]);
  }

  function send(id: number, request: Request) {
    const connection = new AbortController();
    requests.set(id, connection);
    // OkHttp's call timeout is not one that NetworkEventUtil.kt flags, so on Android it reads as a dropped line.
    if (request.timeout > 0)
      timers.after(complete, request.timeout, id, 'timeout', device.platform === 'ios');
    exchange(id, request, connection.signal).then(
      () => complete(id),
      (error) => complete(id, error.message),
    );
  }

  const sendRequest = {
    android: (method, url, id, headers, data, _type, _incremental, timeout) =>
      send(id, { method, url, headers, data, timeout }),
    ios(request: Request, tellId: (id: number) => void) {
      tellId(++lastId);
      send(lastId, request);
    },
  }[device.platform];

  return { ...listened, sendRequest, abortRequest };
}
