import { settings } from '../../services/device/storage';
import { type Language, LANGUAGES } from '../../strings/language';
import type { Thunk } from '..';
import { preferences } from './slice';

const STORED_AS = 'language';

export const restorePreferences: Thunk<Promise<void>> = async (dispatch) => {
  const stored = await settings.get(STORED_AS).catch(() => null);
  const language = LANGUAGES.find((known) => known === stored);
  if (language) dispatch(preferences.actions.languageChosen(language));
};

export const chooseLanguage =
  (language: Language): Thunk =>
  (dispatch) => {
    dispatch(preferences.actions.languageChosen(language));
    // On a full device the choice holds until the app is closed.
    settings.set(STORED_AS, language).catch(() => undefined);
  };
