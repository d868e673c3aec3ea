// Preloaded into `demo`, which has no clock switch of its own. Time runs on from the start.
import { START } from './calendar.js';

const RealDate = Date;
const offset = RealDate.parse(START) - RealDate.now();
const now = () => RealDate.now() + offset;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, given, subclass) => Reflect.construct(target, given.length ? given : [now()], subclass),
  get: (target, name) => (name === 'now' ? now : target[name]),
});
