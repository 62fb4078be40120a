import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../Components/AppText';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { RowCard } from '../../Components/RowCard';
import { Screen } from '../../Components/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { type Language, LANGUAGES } from '../../Localization';
import { useServices } from '../../Services/Services';
import { selectIsOffline } from '../../Stores/Connection/ConnectionSlice';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { selectUser } from '../../Stores/Session/SessionSlice';
import {
  languageChanged,
  selectLanguage,
  selectThemePreference,
  type ThemePreference,
  themePreferenceChanged,
} from '../../Stores/Settings/SettingsSlice';
import { AccountCard } from './AccountCard';
import { ChoiceRow } from './ChoiceRow';
import { DefaultChannelRow } from './DefaultChannelRow';
import { DeleteAccountButton } from './DeleteAccountButton';
import { ExportRow } from './ExportRow';
import { SignOutButton } from './SignOutButton';

// Each name is in its own language, so that its speakers can find it.
const LANGUAGE_NAMES: Record<Language, string> = { de: 'Deutsch', en: 'English' };
const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen(): ReactElement | null {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { appVersion } = useServices().deviceInfo;
  const user = useAppSelector(selectUser);
  const isOffline = useAppSelector(selectIsOffline);
  const language = useAppSelector(selectLanguage);
  const themePreference = useAppSelector(selectThemePreference);

  if (user === null) {
    return null;
  }
  return (
    <Screen title={t('common:actions.settings')}>
      {isOffline && <Notice icon="cloud-off-outline" message={t('common:notices.offline')} />}
      <AccountCard user={user} />

      <SectionTitle title={t('settings.preferences')} />
      <RowCard>
        <DefaultChannelRow user={user} />
        <ChoiceRow
          icon="translate"
          title={t('settings.language')}
          values={LANGUAGES}
          selectedValue={language}
          getLabel={value => LANGUAGE_NAMES[value]}
          onSelect={value => dispatch(languageChanged(value))}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('settings.theme')}
          values={THEME_PREFERENCES}
          selectedValue={themePreference}
          getLabel={value => t(`settings.themes.${value}`)}
          onSelect={value => dispatch(themePreferenceChanged(value))}
        />
        <ListRow
          leading="thermometer"
          title={t('settings.units')}
          subtitle={t('settings.unitsNote')}
        />
      </RowCard>

      <SectionTitle title={t('settings.help')} />
      <RowCard>
        <ListRow
          leading="message-text-outline"
          title={t('feedback.title')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ExportRow />
        <ListRow
          leading="shield-lock-outline"
          title={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          leading="database-outline"
          title={t('credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
        <ListRow
          leading="information-outline"
          title={t('imprint.title')}
          onPress={() => navigation.navigate('Imprint')}
        />
      </RowCard>

      <SignOutButton isDemo={user.isDemo} />
      <DeleteAccountButton />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: appVersion })}
      </AppText>
    </Screen>
  );
}
