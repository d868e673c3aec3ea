import type { ListedStore } from './storage';

const storeIn = (area: 'sessionStorage' | 'localStorage'): ListedStore => ({
  get: async (name) => window[area].getItem(name),
  set: async (name, value) => window[area].setItem(name, value),
  remove: async (name) => window[area].removeItem(name),
  names: async () => Object.keys(window[area]),
});

/** A browser has no secure storage and office computers are shared, so nothing personal outlives the tab. */
export const secrets = storeIn('sessionStorage');
export const deviceStorage = secrets;
export const settings = storeIn('localStorage');
