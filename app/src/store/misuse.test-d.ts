// Never run. The type check fails if any of these mistakes begins to compile.
import { useApprovals } from './approvals';
import { useLedger } from './balances';
import { sendWrite } from './outbox/sending';
import { me } from './session/me';
import { keptRead } from './topics';

const decision = { version: 1, decision: 'approve', remarks: null } as const;

keptRead(me, undefined);
// @ts-expect-error The profile takes no argument.
keptRead(me, 42);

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
