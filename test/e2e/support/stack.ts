import { findFreePort, LOOPBACK_HOST } from '../../../dev/scripts/network';
import { defineApiService, defineMailService, ServiceGroup } from '../../../dev/scripts/services';
import { PREVIEW_BUILD_DIRECTORY } from './globalSetup';
import { createHttpClient } from './http';

export interface DayAdvance {
  /** One entry per day to advance: its mean at every station, or null for the sample weather. */
  meanTemperaturesC: (number | null)[];
  /** The mean of every forecast day from now on. Default: the sample weather. */
  forecastTemperatureC?: number;
  /** False leaves the data stale, as after a failed job. Default: true. */
  areProvidersAvailable?: boolean;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the API, the worker, MailDev and the built preview, on a database of their own. */
export async function startStack(currentDate?: string) {
  const [apiPort, smtpPort, mailPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const apiService = defineApiService(LOOPBACK_HOST, apiPort, smtpPort, [
    '--temporary-database',
    `--preview-directory=${PREVIEW_BUILD_DIRECTORY}`,
    ...(currentDate ? [`--current-date=${currentDate}`] : []),
  ]);
  const mailService = defineMailService(mailPort, smtpPort);
  const services = new ServiceGroup();
  try {
    await services.start([apiService, mailService]);
  } catch (error) {
    await services.stop();
    throw error;
  }
  const apiUrl = `${apiService.url}/api`;
  const api = createHttpClient(apiUrl);

  return {
    apiUrl,
    mailUrl: mailService.url,
    previewUrl: apiService.url,
    /** A client without a token. */
    api,

    /** Moves the server to a later morning, then runs the daily job and the deliveries once. */
    async advanceDays(advance: DayAdvance): Promise<void> {
      await api.post('/dev/advance-days', advance);
    },

    stop: () => services.stop(),
  };
}
