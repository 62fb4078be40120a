import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../Components/Button';
import type { DevicePosition } from '../../Services/DeviceServices';
import { useServices } from '../../Services/Services';
import { useAppDispatch } from '../../Stores/Hooks';
import { toastShown } from '../../Stores/Toast/ToastSlice';

/** "Use my location". Renders nothing once location access is denied. */
export function LocateButton({
  onLocate,
}: {
  onLocate: (position: DevicePosition) => void;
}): ReactElement | null {
  const { t } = useTranslation('apiaries');
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const [isDenied, setIsDenied] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    location.getPermission().then(status => setIsDenied(status === 'denied'));
  }, [location]);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    try {
      if ((await location.requestPermission()) === 'granted') {
        onLocate(await location.getCurrentPosition());
      } else {
        setIsDenied(true);
        dispatch(toastShown({ kind: 'error', message: t('edit.locationDenied') }));
      }
    } catch {
      dispatch(toastShown({ kind: 'error', message: t('edit.locationFailed') }));
    }
    setIsLocating(false);
  }

  return isDenied ? null : (
    <Button
      variant="secondary"
      icon="crosshairs-gps"
      label={t('edit.useLocation')}
      isLoading={isLocating}
      onPress={locateDevice}
    />
  );
}
