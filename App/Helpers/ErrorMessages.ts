import { i18n, type Namespace } from '../Localization';
import { getErrorCode } from '../Services/ApiService';

/** Translates `errors.<code>` from `namespace`, then from `common`, then the general message. */
export function getErrorMessage(error: unknown, namespace: Namespace = 'common'): string {
  const key = `errors.${getErrorCode(error)}`;
  return i18n.t(key, { ns: [namespace, 'common'], defaultValue: i18n.t('errors.server_error') });
}
