import { i18n } from '../../Localization';
import type { StartListening } from '../CreateStore';
import { selectLanguage } from './SettingsSlice';

export function registerSettingsListeners(startListening: StartListening): void {
  startListening({
    predicate: (_, state) => selectLanguage(state) !== i18n.language,
    effect: async (_, { getState }) => {
      await i18n.changeLanguage(selectLanguage(getState()));
    },
  });
}
