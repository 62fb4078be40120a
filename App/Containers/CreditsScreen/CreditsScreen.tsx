import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { RowCard } from '../../Components/RowCard';
import { Screen } from '../../Components/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { useOpenUrl } from '../Shared/useOpenUrl';

const WEATHER_SOURCES = [
  { name: 'dwd', icon: 'weather-partly-cloudy', url: 'https://opendata.dwd.de/' },
  { name: 'geosphere', icon: 'thermometer', url: 'https://doi.org/10.60669/gs6w-jd70' },
  { name: 'meteoswiss', icon: 'thermometer', url: 'https://www.meteoswiss.admin.ch/' },
  {
    name: 'licence',
    icon: 'creative-commons',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
] as const;

const OTHER_SOURCES = [
  { name: 'mapbox', icon: 'map-outline', url: 'https://www.mapbox.com/about/maps/' },
  {
    name: 'openStreetMap',
    icon: 'map-search-outline',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'naturalEarth', icon: 'earth', url: 'https://www.naturalearthdata.com/' },
  { name: 'roboto', icon: 'format-font', url: 'https://openfontlicense.org/' },
  { name: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/docs/general/license/' },
] as const;

type Source = (typeof WEATHER_SOURCES | typeof OTHER_SOURCES)[number];

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('credits.title')}>
      <SectionTitle title={t('credits.weather')} />
      <SourceList sources={WEATHER_SOURCES} />
      <Notice tone="info" message={t('credits.modification')} />
      <SectionTitle title={t('credits.other')} />
      <SourceList sources={OTHER_SOURCES} />
    </Screen>
  );
}

function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const { t } = useTranslation('account');
  const openUrl = useOpenUrl();
  return (
    <RowCard>
      {sources.map(({ name, icon, url }) => (
        <ListRow
          key={name}
          leading={icon}
          title={t(`credits.sources.${name}.title`)}
          subtitle={t(`credits.sources.${name}.text`)}
          onPress={() => openUrl(url)}
        />
      ))}
    </RowCard>
  );
}
