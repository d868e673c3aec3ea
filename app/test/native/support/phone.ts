import { setTimeout as pause } from 'node:timers/promises';
import type { Script } from 'node:vm';
import { expect, vi } from 'vitest';
import { PASSWORD } from '../../../../e2e/support/servers';
import type { Device, Notification } from '../fake/device';
import { AppProcess } from '../fake/process';
import { connection } from '../fake/react-native-modules';
import type { View } from '../fake/views';
import { isControl, isDisabled, isField, isPicker, nameOf, reachable, wordsOf } from './screen';

type Name = string | RegExp;

/** The app on one phone, as its owner uses it. A name given as text is exact. */
export class Phone {
  readonly faults: string[] = [];
  app!: AppProcess;
  private edits = 0;

  constructor(
    readonly device: Device,
    private bundle: Script,
  ) {}

  /** Kills the app if it is running, and starts it from its icon or from a notification. */
  launch(notification?: Notification) {
    this.app?.kill();
    this.app = new AppProcess(this.device, (fault) => this.faults.push(fault), notification);
    this.app.run(this.bundle);
  }

  get words() {
    return wordsOf(reachable(this.app.views.roots));
  }

  /** Tries a check until it passes, or gives up as soon as the app has done something wrong. */
  async eventually<Result>(check: () => Result): Promise<Result> {
    const result = await vi.waitFor(() => (this.faults.length > 0 ? undefined : check()), {
      timeout: 20_000,
      interval: 20,
    });
    expect(this.faults).toEqual([]);
    return result!;
  }

  async sees(...texts: Name[]) {
    for (const text of texts) await this.eventually(() => expect(this.words).toMatch(text));
  }

  private find(name: Name, isWanted: (view: View) => boolean): Promise<View> {
    return this.eventually(() => {
      const views = reachable(this.app.views.roots).filter(isWanted);
      const found = views.find((view) =>
        typeof name === 'string' ? nameOf(view) === name : name.test(nameOf(view)),
      );
      return found ?? expect.fail(`No ${name} among: ${views.map(nameOf).join(' | ')}`);
    });
  }

  control = (name: Name) => this.find(name, isControl);
  field = (name: Name) => this.find(name, isField);
  picker = (name: Name) => this.find(name, isPicker);

  private async send(view: View, event: string, payload?: object) {
    this.app.views.send(view, event, payload);
    await pause();
  }

  async tap(...names: Name[]) {
    for (const name of names) {
      const view = await this.find(name, (each) => isControl(each) && !isDisabled(each));
      const touch = { identifier: 0, target: view.tag, pageX: 0, pageY: 0, timestamp: Date.now() };
      await this.send(view, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
      await this.send(view, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    }
  }

  async type(label: Name, text: string) {
    await this.send(await this.field(label), 'topChange', { text, eventCount: ++this.edits });
  }

  /** Turns a picker to a row, and gives the position at which the phone now holds it. */
  async choose(label: Name, row: string): Promise<number> {
    const picker = await this.picker(label);
    const position = picker.props.items.findIndex((item) => item.label === row);
    if (this.device.platform === 'android') await this.send(picker, 'topSelect', { position });
    else
      await this.send(picker, 'topChange', {
        newIndex: position,
        newValue: picker.props.items[position].value,
      });
    return position;
  }

  /** Android gives its back button to an open dialog, and otherwise to the app. */
  async pressBack() {
    const [top] = reachable(this.app.views.roots);
    if (top.name === 'RCTModalHostView') await this.send(top, 'topRequestClose');
    else this.app.emit('hardwareBackPress');
  }

  /** As when the person switches to another app and back. */
  async leaveAndReturn() {
    this.app.emit('appStateDidChange', { app_state: 'background' });
    await this.settled();
    this.app.emit('appStateDidChange', { app_state: 'active' });
  }

  setAirplaneMode(on: boolean) {
    this.device.airplaneMode = on;
    this.app.emit('netInfo.networkStatusDidChange', connection(this.device));
  }

  /** Waits until the app has had every answer, and has nothing that it means to do in the next half second. */
  async settled() {
    const { requests, timers } = this.app;
    await pause();
    await this.eventually(() => expect(requests.size > 0 || timers.isDueWithin(500), 'busy').toBe(false));
  }

  async goHome() {
    while (nameOf(await this.control(/^(Back|Profile)$/)) === 'Back') {
      await this.tap('Back');
      await this.settled();
    }
  }

  /** Starts the app, and ends on Home with everything on the device. */
  async signIn(code: string) {
    this.launch();
    await this.type('Employee code', code);
    await this.type('Password', PASSWORD);
    await this.tap('Sign in');
    await this.control(/^My Leave .*pending/);
    await this.settled();
  }

  /** Dates are named as the calendar's days are: `18 Mar 2027`. */
  async pickDates(...dates: string[]) {
    await this.tap(/^Dates: /, ...dates.map((date) => new RegExp(`^${date}`)), 'Done');
  }

  /** From Home, up to but not including Submit. */
  async fillEarnedLeave(...dates: string[]) {
    await this.tap(/^Earned Leave/);
    await this.pickDates(...dates);
    await this.type('Reason', 'सेब की फ़सल 🍎');
  }

  /** From Home, all but the mode of travel. */
  async fillTour(...dates: string[]) {
    await this.tap(/^My Tours/, 'New');
    await this.type('Destination', 'Shimla');
    await this.type('Purpose', 'Inspection of works');
    await this.pickDates(...dates);
  }
}
