import { issueCodes, recipientsByCode } from '../../src/accounts/codes.js';
import { PASSWORD, type useOffice } from './office.js';

/** The account calls of an office, as someone who is not yet signed in makes them. */
export function accountCalls(office: ReturnType<typeof useOffice>) {
  const login = (credential: object = { password: PASSWORD }, employeeCode = 'meera', headers = {}) =>
    office.signedOut.call('POST', '/auth/login', { employeeCode, ...credential }, headers);
  return {
    login,
    session: async (credential?: object) => (await login(credential)).body,
    refresh: ({ refreshToken }: any) => office.signedOut.call('POST', '/auth/refresh', { refreshToken }),
    isSignedIn: async ({ accessToken }: any) =>
      (await office.withToken(accessToken).call('GET', '/me')).status === 200,
    setPassword: ({ accessToken }: any, body: object) =>
      office.withToken(accessToken).call('POST', '/auth/password', body),
    async issueCode(employeeCode = 'meera') {
      let oneTimeCode = '';
      await issueCodes(
        office.records(),
        await recipientsByCode(office.records(), [employeeCode]),
        async (all) => {
          for await (const issued of all) oneTimeCode = issued.one_time_code;
        },
      );
      return { oneTimeCode };
    },
  };
}
