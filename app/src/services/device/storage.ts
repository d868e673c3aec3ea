import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface Store {
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface ListedStore extends Store {
  names(): Promise<readonly string[]>;
}

const thisDeviceOnly = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The keychain or keystore, for tokens and keys. Values stay under 2 KB. */
export const secrets: Store = {
  get: (name) => SecureStore.getItemAsync(name, thisDeviceOnly),
  set: (name, value) => SecureStore.setItemAsync(name, value, thisDeviceOnly),
  remove: (name) => SecureStore.deleteItemAsync(name, thisDeviceOnly),
};

/** Ordinary storage. Anything personal is encrypted before it comes here. */
export const deviceStorage: ListedStore = {
  get: (name) => AsyncStorage.getItem(name),
  set: (name, value) => AsyncStorage.setItem(name, value),
  remove: (name) => AsyncStorage.removeItem(name),
  names: () => AsyncStorage.getAllKeys(),
};

/** For choices that say nothing about the person, and outlast a sign-out. */
export const settings: Store = deviceStorage;

/** For a secret that is needed before anyone has said whose device this is. */
export const signInSecrets: Store = secrets;

// The rest matters only in a browser. An installed app is on its owner's phone, and runs once.

export const isSharedDevice = () => false;
export const mayHaveOtherTabs = () => false;
export const chooseStorage: (choice: { shared: boolean; employeeId: string }) => void = () => undefined;

export type TabListener = (name: string | null, value: string | null) => void;
export const watchOtherTabs: (listener: TabListener) => () => void = () => () => undefined;
