import type { ReactElement } from 'react';

import { Notice } from '../../Components/Notice';
import { getErrorMessage } from '../../Helpers/ErrorMessages';

/** Shows why an account request failed. Renders nothing without an `error`. */
export function AccountErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? (
    <Notice tone="danger" icon="alert-outline" message={getErrorMessage(error, 'account')} />
  ) : null;
}
