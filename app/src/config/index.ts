import Constants from 'expo-constants';
import type { Config } from './types';

const DEMO_PORT = 4000;

/** Under `expo start` the code comes from the developer's computer, which is where the demo runs too. */
function demoAddress(): string {
  const bundler = Constants.expoConfig?.hostUri;
  return __DEV__ && bundler ? `http://${new URL(`http://${bundler}`).hostname}:${DEMO_PORT}` : '';
}

/** From the app config, fixed when the app is built. */
export const config: Config = { apiUrl: demoAddress(), ...Constants.expoConfig?.extra };
