import type { ListedStore } from './storage';

/** A browser has no secure storage and office computers are shared, so nothing outlives the tab. */
const tabStorage: ListedStore = {
  get: async (name) => sessionStorage.getItem(name),
  set: async (name, value) => sessionStorage.setItem(name, value),
  remove: async (name) => sessionStorage.removeItem(name),
  names: async () => Object.keys(sessionStorage),
};

export { tabStorage as secrets, tabStorage as deviceStorage };
