// The real server, with a clock that stands still until `POST /clock` moves it.
import { storedAccounts } from '../../../src/accounts/accounts.js';
import { listen } from '../../../src/cli/listen.js';
import { databaseUrl } from '../../../src/cli/with-database.js';
import { openPostgres } from '../../../src/database/postgres.js';
import { buildServer } from '../../../src/server.js';
import { readSettings } from '../../../src/http/settings.js';

process.stdin.resume().on('end', () => process.exit());

let time = 0;
const records = { database: openPostgres(databaseUrl()), now: () => new Date(time) };
const app = await buildServer({ ...records, accounts: storedAccounts(records) }, readSettings());
app.post<{ Body: { time: number } }>('/clock', async ({ body }) => ({ time } = body));
console.log(`Serving at http://127.0.0.1:${await listen(app, { host: '127.0.0.1', port: 0 })}`);
