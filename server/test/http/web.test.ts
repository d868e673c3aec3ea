import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import { afterAll, describe, expect, it } from 'vitest';
import { buildServer } from '../../src/server.js';

const folder = mkdtempSync(join(tmpdir(), 'employee-records-web-'));
const webRoot = join(folder, 'web');
const bundle = `index-${'0a'.repeat(16)}.js`;
mkdirSync(webRoot);
writeFileSync(join(webRoot, 'index.html'), '<title>Employee Records</title>');
writeFileSync(join(webRoot, bundle), 'start();'.repeat(500));
writeFileSync(join(webRoot, 'worker.js'), 'keep();');
writeFileSync(join(folder, 'outside.txt'), 'private');
afterAll(() => rmSync(folder, { recursive: true }));

async function get(url: string, settings = {}, accept = '*/*') {
  const app = await buildServer({} as any, { webRoot, ...settings });
  return app.inject({ url, headers: { accept, 'accept-encoding': 'gzip' } }).finally(() => app.close());
}

describe('the web build', () => {
  it.each(['/', '/app'])('is where %s leads', async (url) => {
    expect((await get(url)).headers.location).toBe('/app/');
  });

  it.each(['/app/', '/app/leave/42'])('answers %s with the page, kept to its own origin', async (url) => {
    const { body, headers } = await get(url);
    expect(body).toContain('Employee Records');
    expect(headers['cache-control']).toBe('no-cache');
    expect(headers['content-security-policy']).toContain(
      "default-src 'self';style-src 'self' 'unsafe-inline'",
    );
    expect(JSON.stringify(headers)).not.toMatch(/upgrade-insecure-requests|strict-transport-security/);
  });

  it('opens a screen whose address looks like a file', async () => {
    expect((await get('/app/ledger/E.L', {}, 'text/html')).body).toContain('Employee Records');
  });

  it('compresses files named by their content, and lets them be kept', async () => {
    expect((await get(`/app/${bundle}`)).headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'max-age=31536000, immutable',
    });
  });

  it.each(['/app/missing.js', '/app/..%2foutside.txt', '/app/a%00.js'])('has no file at %s', async (url) => {
    const { statusCode, headers } = await get(url);
    expect([400, 404]).toContain(statusCode);
    expect(headers['content-type']).toContain('application/problem+json');
  });

  it('gets the settings that are set, as text', async () => {
    const departmentName = 'ग्रामीण विकास "</script>\\';
    const { body } = await get('/app/settings.js', { departmentName });
    expect(body).not.toContain('</script>');
    expect(Object.entries(runInNewContext(`${body}; appSettings`))).toEqual([
      ['departmentName', departmentName],
    ]);
  });

  it('lets the service worker answer for the bare address, and has each release check reach the server', async () => {
    const worker = await get('/app/worker.js');
    expect(worker.headers).toMatchObject({ 'service-worker-allowed': '/', 'cache-control': 'no-cache' });
    expect((await get('/app/settings.js')).headers['cache-control']).toBe('no-cache');
  });

  it('insists on HTTPS behind a TLS proxy', async () => {
    const { headers } = await get('/app/', { trustProxy: '127.0.0.1' });
    expect(headers['strict-transport-security']).toBe('max-age=31536000');
  });
});
