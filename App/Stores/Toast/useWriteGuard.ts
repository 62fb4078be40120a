import { useCallback } from 'react';

import { selectIsOffline } from '../Connection/ConnectionSlice';
import { useAppDispatch, useAppSelector } from '../Hooks';
import { selectIsDemo } from '../Session/SessionSlice';
import { toastShown } from './ToastSlice';

/**
 * Returns `checkWriteAccess`, to call before every change. In the demo and while offline it shows
 * the matching toast and returns false.
 */
export function useWriteGuard(): () => boolean {
  const dispatch = useAppDispatch();
  const isDemo = useAppSelector(selectIsDemo);
  const isOffline = useAppSelector(selectIsOffline);

  return useCallback(() => {
    if (isDemo || isOffline) {
      dispatch(toastShown({ kind: isDemo ? 'demo' : 'offline' }));
    }
    return !isDemo && !isOffline;
  }, [dispatch, isDemo, isOffline]);
}
