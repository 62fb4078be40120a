/** `npm run dev`: prepares the development database and runs all services until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { isMatch } from 'date-fns';

import { findFreePort, formatLoopbackUrl, LOOPBACK_HOST } from './network';
import { PYTHON_PATH, SERVER_DIRECTORY } from './python';
import {
  defineApiService,
  defineMailService,
  getNodeBinaryPath,
  type Service,
  ServiceGroup,
  VITE_CONFIG_ARGUMENTS,
} from './services';

const USAGE = `Usage: npm run dev -- [options]

  --current-date YYYY-MM-DD     The server's date (default: 2026-04-16)
  --station-data-directory DIR  Replay the measurements in DIR instead of sample weather
  --live-weather                Use the real providers and the real date
  --host ADDRESS                Bind the API and Metro to ADDRESS (default: ${LOOPBACK_HOST})
  --port-offset N               Add N to every port, when one is in use`;

const DEFAULT_PORTS = { api: 8000, metro: 8081, preview: 5173, mail: 1080, smtp: 1025 };

function parseOptions() {
  return parseArgs({
    options: {
      'current-date': { type: 'string' },
      'station-data-directory': { type: 'string' },
      'live-weather': { type: 'boolean' },
      host: { type: 'string', default: LOOPBACK_HOST },
      'port-offset': { type: 'string', default: '0' },
      help: { type: 'boolean' },
    },
  }).values;
}

function formatWeatherOptions(options: ReturnType<typeof parseOptions>): string[] {
  const { 'current-date': currentDate, 'station-data-directory': directory } = options;
  if (currentDate && !isMatch(currentDate, 'yyyy-MM-dd')) {
    throw new Error(`--current-date must be a date like 2018-04-16, not "${currentDate}".`);
  }
  return [
    ...(currentDate ? [`--current-date=${currentDate}`] : []),
    ...(directory ? [`--station-data-directory=${path.resolve(directory)}`] : []),
    ...(options['live-weather'] ? ['--live-weather'] : []),
  ];
}

async function selectPorts(portOffset: string): Promise<typeof DEFAULT_PORTS> {
  if (!/^\d{1,4}$/.test(portOffset)) {
    throw new Error(`--port-offset must be an integer from 0 to 9999, not "${portOffset}".`);
  }
  const entries = Object.entries(DEFAULT_PORTS).map(async ([name, defaultPort]) => {
    const port = defaultPort + Number(portOffset);
    await findFreePort(port).catch(() => {
      throw new Error(`Port ${port} (${name}) is in use. Free it, or pass --port-offset 100.`);
    });
    return [name, port];
  });
  return Object.fromEntries(await Promise.all(entries));
}

function checkServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, '.venv/bin/uvicorn'))) {
    throw new Error(
      "The server's packages are missing. Run: python3 -m venv server/.venv && " +
        'server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
}

function definePreviewService(port: number, apiUrl: string): Service {
  return {
    name: 'preview',
    command: getNodeBinaryPath('vite'),
    commandArguments: [
      ...VITE_CONFIG_ARGUMENTS,
      `--port=${port}`,
      '--strictPort',
      '--logLevel=warn',
    ],
    url: formatLoopbackUrl(port),
    environment: { API_BASE_URL: apiUrl },
  };
}

function defineMetroService(host: string, port: number): Service {
  return {
    name: 'metro',
    command: getNodeBinaryPath('react-native'),
    commandArguments: ['start', `--host=${host}`, `--port=${port}`, '--no-interactive'],
    url: `http://${host}:${port}/status`,
  };
}

async function printAddresses(apiUrl: string, ports: typeof DEFAULT_PORTS): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/logins`);
  const logins = (await response.json()) as { email: string; password: string }[];
  console.log(`
Trachtblick is running. Ctrl-C stops everything.

  App preview  ${formatLoopbackUrl(ports.preview)}
  API          ${apiUrl}
  Mail inbox   ${formatLoopbackUrl(ports.mail)}
  Metro        ${formatLoopbackUrl(ports.metro)}
${logins.map(({ email, password }) => `  Test login   ${email} / ${password}`).join('\n')}
`);
}

async function main(): Promise<void> {
  const options = parseOptions();
  if (options.help) {
    console.log(USAGE);
    return;
  }
  checkServerPackages();
  const ports = await selectPorts(options['port-offset']);
  const weatherOptions = formatWeatherOptions(options);

  // Runs in the foreground, so that its progress bar and error messages reach the terminal.
  const { status } = spawnSync(PYTHON_PATH, ['-m', 'dev', 'prepare', ...weatherOptions], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }

  const services = new ServiceGroup();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => services.stop().then(() => process.exit()));
  }
  const api = defineApiService(options.host, ports.api, ports.smtp, weatherOptions);
  try {
    await services.start([
      api,
      defineMailService(ports.mail, ports.smtp),
      definePreviewService(ports.preview, api.url),
      defineMetroService(options.host, ports.metro),
    ]);
    await printAddresses(api.url, ports);
    await once(services.failureSignal, 'abort');
    throw services.failureSignal.reason;
  } finally {
    await services.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
