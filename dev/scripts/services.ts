/** The processes that `npm run dev` and the end-to-end tests start. */
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { formatLoopbackUrl, LOOPBACK_HOST, waitUntilReachable } from './network';
import { PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './python';

export interface Service {
  name: string;
  command: string;
  commandArguments: string[];
  /** An HTTP address that answers once the service is ready. */
  url: string;
  /** True to show only what the service writes to stderr. */
  isQuiet?: boolean;
  workingDirectory?: string;
  environment?: Record<string, string>;
}

export const VITE_CONFIG_ARGUMENTS = ['--config', 'dev/vite.config.mts'];

export function getNodeBinaryPath(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}

export function defineApiService(
  host: string,
  port: number,
  smtpPort: number,
  options: string[],
): Service {
  return {
    name: 'api',
    command: PYTHON_PATH,
    commandArguments: ['-m', 'dev', 'serve', `--host=${host}`, `--port=${port}`, ...options],
    url: `http://${host}:${port}`,
    workingDirectory: SERVER_DIRECTORY,
    environment: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
      MAIL_FROM: 'Trachtblick <trachtblick@example.org>',
    },
  };
}

export function defineMailService(webPort: number, smtpPort: number): Service {
  return {
    name: 'mail',
    command: getNodeBinaryPath('maildev'),
    commandArguments: [
      `--ip=${LOOPBACK_HOST}`,
      `--smtp=${smtpPort}`,
      `--web-ip=${LOOPBACK_HOST}`,
      `--web=${webPort}`,
      '--silent',
    ],
    url: formatLoopbackUrl(webPort),
    isQuiet: true,
  };
}

/** Child processes that start and stop together. */
export class ServiceGroup {
  private readonly children: ChildProcess[] = [];
  private readonly failureController = new AbortController();
  private isStopping = false;

  /** Aborts, with the cause as its reason, when a service exits before `stop` is called. */
  readonly failureSignal = this.failureController.signal;

  /** Resolves when all `services` answer, and rejects when one exits first. */
  async start(services: Service[]): Promise<void> {
    services.forEach(service => this.spawnService(service));
    await Promise.all(services.map(({ url }) => waitUntilReachable(url, this.failureSignal)));
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    const running = this.children.filter(child => child.exitCode === null && !child.signalCode);
    running.forEach(child => child.kill());
    await Promise.all(running.map(child => once(child, 'exit')));
  }

  private spawnService(service: Service): void {
    const child = spawn(service.command, service.commandArguments, {
      cwd: service.workingDirectory ?? ROOT_DIRECTORY,
      env: { ...process.env, ...service.environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    child.stdout.resume();
    for (const input of service.isQuiet ? [child.stderr] : [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => console.log(`[${service.name}] ${line}`));
    }
    child.on('close', (exitCode, signal) => {
      if (!this.isStopping) {
        const message = `Service "${service.name}" exited with ${exitCode ?? signal}.`;
        this.failureController.abort(new Error(message));
      }
    });
    this.children.push(child);
  }
}
