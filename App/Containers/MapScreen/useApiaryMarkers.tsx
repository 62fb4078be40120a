import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiaryPin } from '../../Components/Map/ApiaryPin';
import type { MapMarker } from '../../Services/MapService';
import { useGetApiariesQuery } from '../../Stores/Apiaries/ApiariesApi';

export function useApiaryMarkers(): MapMarker[] {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { data: apiaries } = useGetApiariesQuery();
  return useMemo(
    () =>
      // The last marker is drawn on top.
      [...(apiaries ?? [])]
        .sort((a, b) => Number(a.isHome) - Number(b.isHome))
        .map(({ id, name, lat, lon, isHome }) => ({
          id,
          lat,
          lon,
          element: (
            <ApiaryPin
              label={isHome ? t('homeApiary', { name }) : name}
              isHome={isHome}
              onPress={() => navigation.navigate('ApiaryDetail', { apiaryId: id })}
            />
          ),
        })),
    [apiaries, navigation, t],
  );
}
