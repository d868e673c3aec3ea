import Constants from 'expo-constants';

export interface Config {
  apiUrl: string;
  language: string;
  departmentName?: string;
  helpContact?: string;
}

/** From the app config, fixed when the app is built. */
export const config: Config = { apiUrl: '', language: 'en', ...Constants.expoConfig?.extra };
