import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useFormatter } from '../../Helpers/Formatter';
import { formatDecimalInput, parseCoordinatePair } from '../../Helpers/PositionInput';
import type { ApiaryResponse } from '../../Models/Generated/api';
import type { Coordinates } from '../../Services/MapService';
import { type ApiaryFormResult, apiaryFormSchema, type ApiaryFormValues } from './ApiaryFormSchema';

export interface ApiaryForm extends UseFormReturn<ApiaryFormValues, unknown, ApiaryFormResult> {
  /** Fills both coordinate fields, and the elevation when the source knows it. */
  setPosition: (coordinates: Coordinates, elevationM?: number) => void;
  changeCoordinateText: (field: 'lat' | 'lon', text: string) => void;
  /** Spreads a pair in `field` over both fields. */
  splitCoordinatePair: (field: 'lat' | 'lon') => void;
  changeElevationText: (text: string) => void;
}

export function useApiaryForm(
  apiary: ApiaryResponse | undefined,
  initialCoordinates: Coordinates | undefined,
): ApiaryForm {
  const { language } = useFormatter();
  const formatInput = useCallback(
    (value?: number | null) =>
      typeof value === 'number' ? formatDecimalInput(value, language) : '',
    [language],
  );
  const form = useForm({
    resolver: zodResolver(apiaryFormSchema),
    defaultValues: {
      name: apiary?.name ?? '',
      lat: formatInput((apiary ?? initialCoordinates)?.lat),
      lon: formatInput((apiary ?? initialCoordinates)?.lon),
      elevation: formatInput(apiary?.elevationM),
      isHome: apiary?.isHome ?? false,
      note: apiary?.note ?? '',
    },
  });
  const { setValue, getValues, trigger } = form;
  // An elevation that the user did not type belongs to the previous position.
  const isElevationTyped = useRef(false);

  const setPosition = useCallback(
    ({ lat, lon }: Coordinates, elevationM?: number) => {
      setValue('lat', formatInput(lat), { shouldDirty: true });
      setValue('lon', formatInput(lon), { shouldDirty: true });
      if (elevationM !== undefined || !isElevationTyped.current) {
        isElevationTyped.current = false;
        setValue('elevation', formatInput(elevationM), { shouldDirty: true });
      }
      trigger(['lat', 'lon', 'elevation']);
    },
    [formatInput, setValue, trigger],
  );

  function splitCoordinatePair(field: 'lat' | 'lon'): void {
    const pair = parseCoordinatePair(getValues(field));
    if (pair) {
      setPosition(pair);
    }
  }

  function changeCoordinateText(field: 'lat' | 'lon', text: string): void {
    const isPasted = text.length > getValues(field).length + 1;
    setValue(field, text, { shouldDirty: true });
    form.clearErrors(['lat', 'lon']);
    if (!isElevationTyped.current) {
      setValue('elevation', '', { shouldDirty: true });
    }
    if (isPasted) {
      splitCoordinatePair(field);
    }
  }

  function changeElevationText(text: string): void {
    isElevationTyped.current = true;
    setValue('elevation', text, { shouldDirty: true });
    form.clearErrors('elevation');
  }

  return { ...form, setPosition, changeCoordinateText, splitCoordinatePair, changeElevationText };
}
