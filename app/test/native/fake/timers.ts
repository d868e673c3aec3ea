interface Timer {
  due: number;
  run(): void;
  handle: NodeJS.Timeout;
}

/** An app's timers. They run in real time, but can be hurried, and all end when the app is killed. */
export class Timers {
  private waiting = new Map<number, Timer>();
  private lastId = 0;
  private stopped = false;

  private arm(id: number, ms: number, run: () => void): number {
    this.clear(id);
    const fire = () => this.waiting.delete(id) && run();
    if (!this.stopped) this.waiting.set(id, { due: Date.now() + ms, run, handle: setTimeout(fire, ms) });
    return id;
  }

  after = (run: (...args) => void, ms = 0, ...args) => this.arm(++this.lastId, ms, () => run(...args));

  every = (run: () => void, ms: number) => {
    const id = ++this.lastId;
    const tick = () => {
      this.arm(id, ms, tick);
      run();
    };
    return this.arm(id, ms, tick);
  };

  clear = (id: number) => {
    clearTimeout(this.waiting.get(id)?.handle);
    this.waiting.delete(id);
  };

  /** Brings every waiting timer nearer by so much. */
  hurry(ms: number) {
    for (const [id, { due, run }] of [...this.waiting]) this.arm(id, Math.max(due - Date.now() - ms, 0), run);
  }

  isDueWithin = (ms: number) => [...this.waiting.values()].some(({ due }) => due <= Date.now() + ms);

  stop() {
    this.stopped = true;
    for (const id of this.waiting.keys()) this.clear(id);
  }
}
