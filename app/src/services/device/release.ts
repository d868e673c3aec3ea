// An installed app is upgraded by the phone. In a browser the app does it itself: see `release.web.ts`.

export interface Moment {
  /** Something is under way or on show that a restart would cut short. */
  busy: boolean;
  /** The screen is one that the app starts on. */
  atStart: boolean;
}

export const watchForRelease: (moment: () => Moment) => () => void = () => () => undefined;
export const checkForRelease = async (): Promise<void> => undefined;

/** After a crash. True if the app is being loaded again, and false if it must carry on as it is. */
export const startAgain: (options: { error: unknown; online: boolean }) => Promise<boolean> = async () =>
  false;
