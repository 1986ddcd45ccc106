import { findSetting, saveSetting } from '../Core/Database/settingRepository';
import { selectLanguage } from '../Core/languages';
import { applySettings } from '../Redux/settingsSlice';

export const createSettingsController = ({ services, store, database }) => {
  /** The launch screen needs a language before the database opens. */
  const applyDeviceLanguage = () => {
    const language = selectLanguage(services.locale.getPreferredLanguages());
    store.dispatch(applySettings({ language }));
  };

  const loadSettings = async () => {
    store.dispatch(applySettings(await findSetting(database, 'preferences')));
  };

  /** Only chosen values are stored, so the language follows the phone until then. */
  const updateSettings = patch => {
    store.dispatch(applySettings(patch));
    return database.transaction(async executor => {
      const preferences = await findSetting(executor, 'preferences');
      await saveSetting(executor, 'preferences', { ...preferences, ...patch });
    });
  };

  return { applyDeviceLanguage, loadSettings, updateSettings };
};
