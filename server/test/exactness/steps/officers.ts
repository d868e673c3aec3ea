// Transfers, `reassign`, and the desk's handovers.
import { reassignFrom } from '../../../src/applications/reassign-from.js';
import { assertAgrees } from '../comparison.js';
import { anyoneActive } from '../model/choices.js';
import { handBack, handOver, isLive, reassign, transfer } from '../model/lines.js';
import type { Member } from '../model/register.js';
import { desk, send } from '../rig/client.js';
import type { Scene, Weighted } from '../scene.js';

export function officerSteps(scene: Scene): Weighted {
  const { register, dice, database, personnel, compare, clerk, anyServer, now } = scene;
  const handovers: { id: string; from: Member }[] = [];
  const compareHomes = () => Promise.all(register.members.map(compare.home));
  const anyoneBut = (member: Member) =>
    dice.pick(register.members.filter((other) => other.active && other !== member));

  async function transferOne() {
    const member = anyoneActive(dice, register);
    const officer = dice.percent(85) ? anyoneBut(member) : dice.pick([null, ...register.members]);
    const way = dice.percent(12) ? 'import' : 'SQL';
    scene.attempt = ['transfer', member.code, officer?.code, way];
    await (way === 'SQL'
      ? personnel.transfer(member, officer?.id ?? null)
      : personnel.load([{ ...personnel.rowOf(member), reporting_officer_code: officer?.code }], now()));
    // A staff list that names the usual officer leaves a handover as it is.
    if (way === 'SQL' || member.lent[0]?.from !== officer) transfer(member, officer);
    await compare.home(member);
    return `transfer by ${way}`;
  }

  async function reassignOne() {
    const misplaced = register.entries.filter(
      (entry) => entry.approver !== entry.applicant.officer && isLive(register, entry),
    );
    const officer = dice.pick(misplaced)?.approver ?? dice.pick(register.members);
    scene.attempt = ['reassign', officer.code];
    await reassignFrom({ database, now }, officer.code);
    const moved = reassign(register, register.heldBy(officer));
    await compare.home(officer);
    return `reassign ${moved.map(({ status }) => status).sort()[0] ?? 'nothing'}`;
  }

  async function handOverOne() {
    const from = dice.pick(register.members).officer ?? register.members[0];
    const to = anyoneBut(from);
    scene.attempt = ['hand over', from.code, to.code];
    const reply = await send(anyServer(), desk.handOver(clerk, from, to));
    assertAgrees('reply', reply, { status: 201 });
    handovers.push({ id: reply.body.id, from });
    handOver(register, from, to, reply.body.id);
    await compareHomes();
    return 'hand over';
  }

  async function handBackOne() {
    const handover = dice.pick(handovers.filter(({ from }) => from.active).slice(-3));
    if (!handover) return handOverOne();
    scene.attempt = ['hand back', handover.from.code];
    assertAgrees('reply', await send(anyServer(), desk.handBack(clerk, handover)), { status: 200 });
    handBack(register, handover.id, handover.from);
    await compareHomes();
    return 'hand back';
  }

  return [
    [5, transferOne],
    [3, reassignOne],
    [1, handOverOne],
    [1, handBackOne],
  ];
}
