import type { Config } from './config';

/** The server that sends the page also sends its department's settings, and is the API. */
const { appSettings } = globalThis as { appSettings?: Partial<Config> };

export const config: Config = { apiUrl: '', language: 'en', ...appSettings };
