import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { PASSWORD, type Server } from './servers.js';

export type Fault = '401' | '409' | '422' | '500' | 'timeout' | 'lost-reply' | 'offline';
/** Opening balances, as `{ 'EL 2027': 30 }`. */
export type Openings = Record<string, number>;

const USUAL: Openings = { 'CL 2027': 8, 'EL 2027': 30 };
let hired = 0;

/** Everything that happens away from the phone under test: the personnel system, other people, the network. */
export class Office {
  private tokens = new Map<string, string>();
  private applicants = new Map<string, string>();
  private employees = new Map<string, Record<string, string>>();

  constructor(readonly server: Server) {}

  private async send(method: string, path: string, body?: object, token?: string): Promise<any> {
    const reply = await fetch(this.server.origin + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await reply.text();
    assert.ok(reply.ok, `${method} ${path}: ${text}`);
    return text && JSON.parse(text);
  }

  /** An API call as an employee. */
  async call(employeeCode: string, method: string, path: string, body?: object) {
    if (!this.tokens.has(employeeCode)) {
      const { accessToken } = await this.send('POST', '/auth/login', { employeeCode, password: PASSWORD });
      this.tokens.set(employeeCode, accessToken);
    }
    return this.send(method, path, body, this.tokens.get(employeeCode));
  }

  /** Imports rows as one personnel file. */
  async load(rows: object[]) {
    const folder = await mkdtemp(join(tmpdir(), 'personnel-'));
    await writeFile(join(folder, 'rows.csv'), stringify(rows, { header: true }));
    const faults = await this.server.load!(folder);
    await rm(folder, { recursive: true });
    assert.deepEqual(faults, []);
  }

  setOpenings(employee_code: string, openings: Openings) {
    return this.load(
      Object.entries(openings).map(([key, opening]) => {
        const [leave_type, year] = key.split(' ');
        return { employee_code, leave_type, year, opening };
      }),
    );
  }

  /** Gives the code of a new employee, whom no other test knows. */
  async hire(
    name: string,
    { officer = '', openings = USUAL, office = 'Block Office, Theog', designation = 'Clerk' } = {},
  ): Promise<string> {
    const code = `T${String(++hired).padStart(5, '0')}`;
    await this.amend(code, {
      name,
      designation,
      office,
      department: 'Rural Development',
      reporting_officer_code: officer,
      active: 'yes',
    });
    if (Object.keys(openings).length > 0) await this.setOpenings(code, openings);
    return code;
  }

  /** Changes some columns of a hired employee's row. */
  amend(employee_code: string, columns: Record<string, string>) {
    this.employees.set(employee_code, { employee_code, ...this.employees.get(employee_code), ...columns });
    return this.load([this.employees.get(employee_code)!]);
  }

  /** Meera Thakur and her officer Kavita Negi. */
  async team(openings = USUAL) {
    const officer = await this.hire('Kavita Negi');
    return { officer, employee: await this.hire('Meera Thakur', { officer, openings }) };
  }

  private async submit(code: string, kind: string, body: object) {
    const application = await this.call(code, 'POST', `/${kind}-applications`, body);
    this.applicants.set(application.id, code);
    return application;
  }

  leave(code: string, fromDate: string, toDate = fromDate, more = {}) {
    const leave = { leaveTypeCode: 'EL', reason: 'Family function' };
    return this.submit(code, 'leave', { ...leave, fromDate, toDate, ...more });
  }

  tour(code: string, fromDate: string, toDate = fromDate) {
    const tour = { destination: 'Shimla', purpose: 'Budget meeting', mode: 'road' };
    return this.submit(code, 'tour', { ...tour, fromDate, toDate });
  }

  /** The officer of a hired applicant decides what `leave` or `tour` gave. */
  async decide(application: any, decision: 'approve' | 'reject', remarks?: string) {
    const { id, version } = await application;
    const officer = this.employees.get(this.applicants.get(id)!)!.reporting_officer_code;
    return this.call(officer, 'POST', `/approvals/${id}/decision`, { version, decision, remarks });
  }

  approve(application: any) {
    return this.decide(application, 'approve');
  }

  withdraw({ id, kind, version }: any) {
    return this.call(this.applicants.get(id)!, 'DELETE', `/${kind}-applications/${id}?version=${version}`);
  }

  cancel({ id, kind, version }: any) {
    const body = { version, cancelReason: 'Plans changed' };
    return this.call(this.applicants.get(id)!, 'POST', `/${kind}-applications/${id}/cancel`, body);
  }

  async leaveOf(code: string): Promise<any[]> {
    return (await this.call(code, 'GET', '/leave-applications')).items;
  }

  /** Stand-in only, as is `setClock`. `null` clears every fault. */
  fault(fault: Fault | null, path = '/', times = 1) {
    return this.send('POST', '/stand-in/fault', { fault, path, times });
  }

  setClock(now: string) {
    return this.send('POST', '/stand-in/clock', { now });
  }
}
