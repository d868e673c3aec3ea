import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import type { Config } from './types';

const DEMO_PORT = 4000;

/** Under `expo start` the code comes from the developer's computer, which is where the demo runs too. */
function demoAddress(): string {
  const bundler = /^http:\/\/[^:/]+/.exec(NativeModules.SourceCode.getConstants().scriptURL);
  return bundler ? `${bundler[0]}:${DEMO_PORT}` : '';
}

/** From the app config, fixed when the app is built. */
export const config: Config = { apiUrl: __DEV__ ? demoAddress() : '', ...Constants.expoConfig?.extra };
