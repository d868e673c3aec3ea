import { Script } from 'node:vm';
import { describe, expect, it } from 'vitest';
import { Device } from './fake/device';
import { AppProcess } from './fake/process';
import { PLATFORMS, testOn } from './support/test';

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  const test = testOn(platform);

  test('opens with its draft after being killed', async ({ phone, office }) => {
    const { employee } = await office.team();
    await phone.signIn(employee);
    await phone.fillEarnedLeave('15 Mar 2027', '19 Mar 2027');
    await phone.settled();

    phone.launch();
    await phone.tap(/^My Leave/, 'New');
    await phone.control(/^Dates: 15–19 Mar 2027/);
    await phone.tap('Submit');
    await phone.control(/^Earned Leave Pending/);
    expect(await office.leaveOf(employee)).toMatchObject([{ days: 5, reason: 'सेब की फ़सल 🍎' }]);
  });

  test('asks whoever installs it again to sign in', async ({ phone, office }) => {
    await phone.signIn((await office.team()).employee);
    phone.app.kill();
    phone.device.uninstall();

    phone.launch();
    expect((await phone.field('Employee code')).props.text).toBe('');
    await phone.eventually(() => expect([...phone.device.keychain.keys()]).toEqual([]));
  });

  test('shows Home without waiting for the book, which it has offline', async ({ phone }) => {
    await phone.signIn('100003');
    const book = /query\/book/;
    expect([...phone.device.storage.keys()].join()).toMatch(book);
    phone.device.airplaneMode = true;
    phone.device.stuckEntries = book;
    phone.launch();
    await phone.sees('Sunita Sharma', 'Earned Leave');

    phone.device.stuckEntries = undefined;
    phone.launch();
    await phone.tap(/^Service Book/);
    await phone.sees('Late Shri Hari Ram Sharma');
  });

  test('tells a slow server from a lost connection', async ({ phone, office }) => {
    const { employee } = await office.team();
    await phone.signIn(employee);
    await phone.fillEarnedLeave('15 Mar 2027');
    await phone.settled();
    await office.fault('timeout', '/leave-applications', 100);
    await phone.tap('Submit');
    await phone.eventually(() => expect(phone.app.requests.size).toBe(1));
    phone.app.timers.hurry(15_000);
    await phone.sees('The server took too long to answer.');
    expect(phone.words).not.toContain('Offline');
    expect((await phone.field('Reason')).props.text).toBe('सेब की फ़सल 🍎');
    await phone.control('Retry');
  });

  test('opens the application from a notification tapped after it was killed', async ({ phone, office }) => {
    const { employee } = await office.team();
    const leave = await office.leave(employee, '2027-03-15', '2027-03-19');
    await phone.signIn(employee);
    await office.decide(leave, 'reject', 'The audit is that week');
    phone.app.timers.hurry(60_000);
    await phone.eventually(() => expect(phone.device.tray).toHaveLength(1));
    await phone.settled();

    phone.launch(phone.device.tray.pop());
    await phone.sees('Leave Detail', 'The audit is that week');
    await phone.settled();
    expect(phone.device.tray).toEqual([]);
  });

  test('keeps the counts on Home true when notifications are refused', async ({ phone, office }) => {
    const { employee, officer } = await office.team();
    phone.device.allowsNotifications = false;
    await phone.signIn(officer);
    await office.leave(employee, '2027-03-15');
    await phone.leaveAndReturn();
    await phone.control(/^Pending approvals \(1\)/);
    await phone.settled();
    expect(phone.device.tray).toEqual([]);
  });

  test('files the mode of travel that the picker shows', async ({ phone, office }) => {
    const { employee } = await office.team();
    await phone.signIn(employee);
    await phone.fillTour('15 Mar 2027');
    const position = await phone.choose('Mode of travel', 'Road');
    await phone.settled();
    expect((await phone.picker('Mode of travel')).props.items[position].label).toBe('Road');
    await phone.tap('Submit');
    await phone.control(/^Tour to Shimla/);
    expect((await office.call(employee, 'GET', '/tour-applications')).items).toMatchObject([
      { mode: 'road' },
    ]);
  });

  test('finds an entry of the book by searching', async ({ phone }) => {
    await phone.signIn('100003');
    await phone.tap(/^Service Book/, 'Search the service book');
    await phone.type('Search the service book', 'salary march 2024');
    await phone.tap(/^March 2024/);
    await phone.sees('From your search');
  });

  test('prints the book offline, and takes a closed print dialog quietly', async ({ phone }) => {
    await phone.signIn('100003');
    phone.setAirplaneMode(true);
    phone.device.closesPrintDialog = true;
    await phone.tap(/^Service Book/, 'Print or save as PDF', /^Whole book/);
    await phone.eventually(() => expect(phone.device.printed).toHaveLength(1));
    expect(phone.device.printed[0]).toMatch(/^<!doctype html>.*Sunita Sharma.*Late Shri Hari Ram Sharma/s);
    await phone.settled();
    expect(phone.words).not.toMatch(/could not/i);
  });

  test("speaks the phone's Hindi, and then the language chosen", async ({ phone, office }) => {
    const { employee } = await office.team({ 'EL 2027': 0.5 });
    await phone.signIn(employee);
    phone.device.languages = ['pa-IN', 'hi-IN', 'en-IN'];
    phone.launch();
    await phone.tap(/^अर्जित अवकाश/, /^तारीखें: /, /^15 मार्च 2027/, /^19 मार्च 2027/, 'ठीक है');
    await phone.sees('15–19 मार्च 2027', /0\.5 दिन उपलब्ध है।/);

    await phone.tap('वापस', 'प्रोफ़ाइल', 'English');
    await phone.sees('Profile');
    await phone.settled();
    phone.launch();
    await phone.sees('Earned Leave');
  });

  if (platform === 'ios') {
    test('lets a long reason grow, since iOS leaves a scrolling field behind the keyboard', async ({
      phone,
    }) => {
      await phone.signIn('100001');
      await phone.tap('Apply for leave');
      const { name, props } = await phone.field('Reason');
      expect([name, props.scrollEnabled]).toEqual(['RCTMultilineTextInputView', false]);
    });
  }

  if (platform === 'android') {
    test('goes back by the button: out of a dialog, then a screen, then the app', async ({
      phone,
      office,
    }) => {
      await phone.signIn((await office.team()).employee);
      await phone.tap(/^Earned Leave/, /^Dates: /);
      await phone.control('Next month');
      await phone.pressBack();
      await phone.control('Submit');
      await phone.pressBack();
      await phone.tap(/^Service Book/, /^Salary/);
      await phone.pressBack();
      await phone.control('Profile');
      expect(phone.app.wasLeft).toBe(false);
      await phone.pressBack();
      expect(phone.app.wasLeft).toBe(true);
    });
  }
});

it('counts a native module or view that it does not know as a fault', () => {
  const faults: string[] = [];
  const bundle = new Script(`
    nativeModuleProxy.Clipboard;
    expo.modules.ExpoCamera;
    nativeFabricUIManager.createNode(2, 'AIRMap');
    RN$AppRegistry = { runApplication() {} };`);
  new AppProcess(new Device('android', ''), (fault) => faults.push(fault)).run(bundle);
  expect(faults).toEqual([
    'Unknown native module Clipboard',
    'Unknown native module ExpoCamera',
    'Unknown native view AIRMap',
  ]);
});
