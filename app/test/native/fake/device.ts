export type Platform = 'android' | 'ios';

export interface Notification {
  request: { identifier: string; content: { title: string; body: string }; trigger: unknown };
  /** It dropped down over the app, and did not only join the tray. */
  banner: boolean;
}

/** What a phone keeps, and how it is set, from one run of the app to the next. */
export class Device {
  storage = new Map<string, string>();
  keychain = new Map<string, string>();
  tray: Notification[] = [];
  /** The HTML of each paper sent to the print dialog. */
  printed: string[] = [];
  languages = ['en-IN'];
  airplaneMode = false;
  allowsNotifications = true;
  closesPrintDialog = false;
  /** Reading a stored entry whose name matches never ends. */
  stuckEntries?: RegExp;

  constructor(
    readonly platform: Platform,
    readonly apiUrl: string,
  ) {}

  uninstall() {
    this.storage.clear();
    this.tray = [];
    // iOS keeps an app's keychain entries after the app has gone.
    if (this.platform === 'android') this.keychain.clear();
  }
}
