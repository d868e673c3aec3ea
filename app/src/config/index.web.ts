import type { Config } from './types';

/** The server that sends the page also sends its department's settings, and is the API. */
const { appSettings } = globalThis as { appSettings?: Partial<Config> };

export const config: Config = { apiUrl: '', ...appSettings };
