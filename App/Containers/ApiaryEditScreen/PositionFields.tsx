import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { FormTextField } from '../../Components/FormTextField';
import { Notice } from '../../Components/Notice';
import { findCellIndex } from '../../Models/Cells';
import type { DevicePosition } from '../../Services/DeviceServices';
import { useStyles } from './ApiaryEditScreenStyle';
import { isElevationInRange, readCoordinates } from './ApiaryFormSchema';
import { LocateButton } from './LocateButton';
import type { ApiaryForm } from './useApiaryForm';

export function PositionFields({ form }: { form: ApiaryForm }): ReactElement {
  const { t } = useTranslation('apiaries');
  const styles = useStyles();
  const navigation = useNavigation();
  const { control, setPosition } = form;
  const { errors } = useFormState({ control });
  const coordinates = readCoordinates(...useWatch({ control, name: ['lat', 'lon'] }));
  const isCovered = coordinates !== null && findCellIndex(coordinates) !== null;
  const swapped = coordinates && { lat: coordinates.lon, lon: coordinates.lat };
  const isSwapped = !isCovered && swapped !== null && findCellIndex(swapped) !== null;

  function applyDevicePosition({ elevationM, ...position }: DevicePosition): void {
    setPosition(position, isElevationInRange(elevationM) ? Math.round(elevationM) : undefined);
  }

  return (
    <Card style={styles.positionCard}>
      <AppText role="heading" variant="heading">
        {t('edit.position')}
      </AppText>
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('edit.pickOnMap')}
        onPress={() =>
          navigation.navigate('LocationPicker', isCovered ? { coordinates } : undefined)
        }
      />
      <LocateButton onLocate={applyDevicePosition} />
      <View style={styles.coordinates}>
        {(['lat', 'lon'] as const).map(field => (
          <View key={field} style={styles.coordinate}>
            <FormTextField
              control={control}
              name={field}
              label={t(`edit.${field}`)}
              placeholder={t(`edit.${field}Placeholder`)}
              keyboardType="numbers-and-punctuation"
              autoCorrect={false}
              onChangeText={text => form.changeCoordinateText(field, text)}
              onBlur={() => form.splitCoordinatePair(field)}
            />
          </View>
        ))}
      </View>
      {isSwapped ? (
        <Notice
          icon="swap-horizontal"
          message={t('edit.swapHint')}
          action={{ label: t('edit.swap'), onPress: () => setPosition(swapped) }}
        />
      ) : (
        <AppText variant="caption" color="textSecondary">
          {t(errors.lat && coordinates ? 'coverageHint' : 'edit.coordinatesHint')}
        </AppText>
      )}
      <FormTextField
        control={control}
        name="elevation"
        label={t('edit.elevation')}
        hint={t('edit.elevationHint')}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
        onChangeText={form.changeElevationText}
      />
    </Card>
  );
}
