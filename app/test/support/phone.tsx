import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

afterEach(() => require('../../src/services/device/toast').hideToast());

/** Starts the app afresh over whatever the device has stored. */
export function launch() {
  const { Root } = require('../../src/Root');
  return render(<Root />);
}

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role as any, { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

/** Waits until the device holds an entry whose name has this in it. */
export const stored = (part) =>
  waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(part));

export async function signIn(code) {
  await type('Employee code', code);
  await type('Password', 'service-book');
  await tap('Sign in');
  await see('Earned Leave');
  await stored('query/book');
}

export async function signOut() {
  await tap('Profile');
  await tap('Sign out');
  await see('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('Employee code');
}

export function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  for (const state of ['background', 'active'] as const)
    act(() => listeners.forEach(([, listener]) => listener(state)));
}
