import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useRef, useState } from 'react';

import { applyRuleUpdates } from '../../Helpers/AlertRules';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import type { AlertRuleUpdate } from '../../Models/Generated/api';
import { UNTRACKED } from '../Api/Api';
import type { AppThunk } from '../CreateStore';
import { useAppDispatch } from '../Hooks';
import { toastShown } from '../Toast/ToastSlice';
import { alertRulesApi } from './AlertRulesApi';

interface RuleEditing {
  /** The saved rules with all unconfirmed updates applied. */
  rules: AlertRuleUpdate[];
  /** Resolves to false after a failure, which shows a toast and reverts `updates`. */
  saveRules: (updates: AlertRuleUpdate[]) => Promise<boolean>;
}

const sendRuleUpdates =
  (updates: AlertRuleUpdate[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { endpoints, util } = alertRulesApi;
    const result = await dispatch(endpoints.updateAlertRules.initiate(updates, UNTRACKED));
    if (result.error) {
      dispatch(toastShown({ kind: 'error', message: getErrorMessage(result.error, 'alerts') }));
      return false;
    }
    // Unchanged rules keep their identity, so their rows do not render again.
    const cachedRules = endpoints.getAlertRules.select()(getState()).data;
    const rules = copyWithStructuralSharing(cachedRules, result.data);
    dispatch(util.updateQueryData('getAlertRules', undefined, () => rules));
    return true;
  };

/** Shows each update at once, and sends the updates one at a time so that the last one wins. */
export function useRuleEditing(savedRules: AlertRuleUpdate[]): RuleEditing {
  const dispatch = useAppDispatch();
  const [pendingBatches, setPendingBatches] = useState<AlertRuleUpdate[][]>([]);
  const lastRequest = useRef(Promise.resolve(true));

  const saveRules = useCallback(
    async (updates: AlertRuleUpdate[]) => {
      setPendingBatches(batches => [...batches, updates]);
      lastRequest.current = lastRequest.current.then(() => dispatch(sendRuleUpdates(updates)));
      const isSaved = await lastRequest.current;
      setPendingBatches(batches => batches.filter(batch => batch !== updates));
      return isSaved;
    },
    [dispatch],
  );

  const rules = useMemo(
    () => applyRuleUpdates(savedRules, pendingBatches.flat()),
    [savedRules, pendingBatches],
  );
  return { rules, saveRules };
}
