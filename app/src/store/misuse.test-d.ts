// Never run. The type check fails if any of these mistakes begins to compile.
import { useApprovals } from './approvals';
import { ledger, useLedger } from './balances';
import { sendWrite } from './outbox/sending';
import { load } from './source';

const decision = { version: 1, decision: 'approve', remarks: null } as const;

load(ledger, { type: 'EL', year: 2027 });
// @ts-expect-error A ledger is named by its type and year.
load(ledger, 42);

sendWrite({ type: 'decide', kind: 'leave', id: 'an id', body: decision });
// @ts-expect-error A decision needs the application's id.
sendWrite({ type: 'decide', kind: 'leave', body: decision });
// @ts-expect-error A cancellation needs its reason.
sendWrite({ type: 'cancel', kind: 'leave', id: 'an id', body: { version: 2 } });

export function useMistakenReads() {
  // @ts-expect-error The year is a number.
  useLedger({ type: 'EL', year: '2027' });
  // @ts-expect-error Deleted applications are in no list.
  useApprovals({ kind: 'leave', status: 'deleted' });
}
