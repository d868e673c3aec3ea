import { expect, type Locator, type Page, type Request } from '@playwright/test';
import { PASSWORD } from './servers.js';

type Name = string | RegExp;

/** The open dialog if there is one, or else the whole page. */
const UNCOVERED = '[aria-modal=true], body:not(:has([aria-modal=true]))';

const inIndia = (date: string, options: Intl.DateTimeFormatOptions) =>
  new Date(date).toLocaleDateString('en-US', { ...options, timeZone: 'Asia/Kolkata' });

/** The app as one person sees it: by roles, labels and visible words. A name given as text is exact. */
export class Phone {
  taps = 0;
  /** The path of each API call so far. */
  calls: string[] = [];
  private unanswered = new Set<Request>();

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {
    page.on('request', (request) => {
      if (request.isNavigationRequest()) this.unanswered.clear();
      if (request.resourceType() !== 'xhr') return;
      this.calls.push(new URL(request.url()).pathname);
      this.unanswered.add(request);
    });
    page.on('requestfinished', (request) => this.unanswered.delete(request));
    page.on('requestfailed', (request) => this.unanswered.delete(request));
  }

  callsTo = (path: string) => this.calls.filter((call) => call === path).length;

  /** Waits until the app has had every answer, and an idle moment in which it asked for nothing more. */
  async settled() {
    await expect(this.page.getByRole('main').first()).toBeAttached();
    for (let asked = -1; asked < this.calls.length;) {
      await expect.poll(() => this.unanswered.size, { intervals: [25] }).toBe(0);
      asked = this.calls.length;
      await this.page.evaluate(async () => {
        for (let frame = 0; frame < 4; frame++) {
          await new Promise((next) => requestAnimationFrame(() => setTimeout(next)));
        }
      });
    }
  }

  private role(role: Parameters<Page['getByRole']>[0], name: Name): Locator {
    return this.page.locator(UNCOVERED).getByRole(role, { name, exact: true });
  }

  button = (name: Name) => this.role('button', name);
  tab = (name: Name) => this.role('tab', name);
  radio = (name: Name) => this.role('radio', name);
  checkbox = (name: Name) => this.role('checkbox', name);
  field = (name: Name) => this.role('textbox', name);
  select = (name: Name) => this.role('combobox', name);
  heading = (name: Name) => this.role('heading', name);
  text = (words: Name) => this.page.getByText(words).filter({ visible: true });

  /** Text or a pattern names a button. */
  async tap(...targets: (Name | Locator)[]) {
    for (const target of targets) {
      this.taps++;
      await (typeof target === 'string' || target instanceof RegExp ? this.button(target) : target).click();
    }
  }

  async sees(...texts: Name[]) {
    for (const words of texts) await expect(this.text(words).first()).toBeVisible();
  }

  /** In view without scrolling, and not behind a dialog. */
  async seesUncovered(words: string) {
    await expect(this.page.locator(UNCOVERED).getByText(words).filter({ visible: true })).toBeInViewport();
  }

  async scrollTo(target: Locator) {
    await this.page.mouse.move(180, 400);
    await expect(async () => {
      await this.page.mouse.wheel(0, 1500);
      expect(await target.isVisible()).toBe(true);
    }).toPass({ intervals: [50], timeout: 60_000 });
  }

  async seesNo(...texts: Name[]) {
    for (const words of texts) await expect(this.text(words)).toHaveCount(0);
  }

  /** Words in this order with nothing between, whichever elements hold them. */
  async reads(words: string) {
    const shown = async () => (await this.page.locator('body').innerText()).replace(/\s+/g, ' ');
    await expect.poll(shown).toContain(words);
  }

  async isOn(title: string) {
    await expect(this.page).toHaveTitle(`${title} · Employee Records`);
  }

  /** Loads the page afresh, at an address under `/app/`. */
  async open(path = '') {
    await this.page.goto(`${this.origin}/app/${path}`);
  }

  async enterCredentials(code: string, password = PASSWORD) {
    await this.field('Employee code').fill(code);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  /** Ends on a filled Home. */
  async signIn(code: string, { ownPhone = false } = {}) {
    if (!this.page.url().startsWith(this.origin)) await this.open();
    if (ownPhone) await this.checkbox('This is my own phone').check();
    await this.enterCredentials(code);
    await expect(this.button(/^My Leave .*pending/)).toBeVisible();
    await this.settled();
    this.taps = 0;
  }

  async signOut() {
    await this.goHome();
    await this.tap('Profile', 'Sign out', 'Sign out');
    await this.isOn('Sign in');
  }

  async goHome() {
    const [back, profile] = [this.button('Back'), this.button('Profile')];
    for (;;) {
      await expect(back.or(profile)).toBeVisible();
      if (await profile.isVisible()) return;
      const title = await this.page.title();
      await back.click();
      await expect(this.page).not.toHaveTitle(title);
    }
  }

  /** Turns the calendar forward as far as needed. */
  async pickDates(...dates: string[]) {
    await this.tap(/^Dates: /);
    for (const date of dates) {
      const [month, day, year] = inIndia(date, { dateStyle: 'medium' }).split(/,? /);
      const box = this.checkbox(new RegExp(`^${day} ${month} ${year}`));
      await expect(this.button('Next month')).toBeVisible();
      while (!(await box.isVisible())) await this.tap('Next month');
      await this.tap(box);
    }
    await this.tap('Done');
  }

  /** From Home, up to but not including Submit. */
  async fillLeave(type: string, dates: string[], reason = "Sister's wedding") {
    await this.tap(new RegExp(`^${type} Leave`));
    await this.pickDates(...dates);
    await this.field('Reason').fill(reason);
  }

  /** From Home, up to but not including Submit. */
  async fillTour(destination: string, dates: string[]) {
    await this.tap(/^My Tours/, 'New');
    await this.field('Destination').fill(destination);
    await this.field('Purpose').fill('Inspection of works');
    await this.pickDates(...dates);
    await this.select('Mode of travel').selectOption({ label: 'Official vehicle' });
  }

  /** Goes to Leave Balance, and leaves it open. */
  async hasBalance(type: string, [opening, used, pending, available]: (number | string)[]) {
    await this.goHome();
    await this.tap(/^Leave Balance/);
    await expect(this.button(new RegExp(`^${type} Leave`))).toHaveAccessibleName(
      new RegExp(` ${opening} Opening ${used} Used ${pending} Pending ${available} Available`),
    );
  }

  /** As when the person switches to another app, or back. */
  async setHidden(hidden: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      hidden ? 'hidden' : 'visible',
    );
  }
}
