import { once } from 'node:events';
import { createServer } from 'node:http';
import { config } from '../src/config';

let answer, seen, openAccount, noContent;
const server = createServer((request, response) => {
  seen.push(request.url);
  const [status, body] = answer(request);
  if (status) response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
});
beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  config.apiUrl = `http://127.0.0.1:${(server.address() as any).port}`;
  ({ openAccount } = require('../src/services/account'));
  ({ noContent } = require('../src/services/http'));
});
afterAll(() => server.close().closeAllConnections());
beforeEach(() => void (seen = []));

const expired = [401, { status: 401, code: 'session-expired', detail: '' }];
const credentials = {
  accessToken: 'old',
  refreshToken: 'refresh',
  employeeId: 'e',
  employeeCode: '1',
  mustSetPassword: false,
};

function accountWhereRefreshGives(reply) {
  answer = ({ url, headers }) =>
    url === '/auth/refresh' ? reply : headers.authorization === 'Bearer new' ? [204, ''] : expired;
  const onExpired = jest.fn();
  const account = openAccount(credentials, onExpired);
  return { account, onExpired, call: () => account.call({ url: '/thing', read: noContent }) };
}

test('parallel 401s share one refresh, and the new tokens are stored', async () => {
  const { call } = accountWhereRefreshGives([200, { accessToken: 'new', refreshToken: 'next' }]);
  expect(await Promise.all([call(), call(), call()])).toEqual(Array(3).fill({ data: null }));
  expect(seen.filter((url) => url === '/auth/refresh')).toHaveLength(1);
  expect(require('expo-secure-store').keychain.get('session')).toContain('next');
});

test.each([
  [expired, 'refused', 1],
  [[503, '<h1>Bad gateway</h1>'], 'server', 0],
  [[200, '<h1>Wi-Fi login</h1>'], 'unreadable', 0],
  [[401, '<h1>Proxy login</h1>'], 'unreadable', 0],
])('only the server refusing the refresh ends the session (%#)', async (reply, kind, endings) => {
  const { call, onExpired } = accountWhereRefreshGives(reply);
  expect((await call()).error.kind).toBe(kind);
  expect(onExpired).toHaveBeenCalledTimes(endings);
});

test('a call that is never answered times out, and does not count as being offline', async () => {
  const { account } = accountWhereRefreshGives(expired);
  answer = () => [];
  expect(await account.call({ url: '/thing', read: noContent, timeoutMs: 1 })).toEqual({
    error: { kind: 'timeout' },
  });
});

test('a login page is not mistaken for a deletion', async () => {
  const { call } = accountWhereRefreshGives(expired);
  answer = () => [200, '<h1>Wi-Fi login</h1>'];
  expect(await call()).toEqual({ error: { kind: 'unreadable' } });
});

test('a refresh that lands after signing out stores nothing and returns nothing', async () => {
  const { account, call } = accountWhereRefreshGives([200, { accessToken: 'new', refreshToken: 'next' }]);
  const late = call();
  await account.close('expired');
  expect((await late).error.refusal.code).toBe('session-expired');
  expect(require('expo-secure-store').keychain.size).toBe(0);
});
