// Runs the development services until Ctrl-C, or until one of them exits.
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';
import { findStartupProblems } from './findStartupProblems';
import { isListening } from './isListening';
import { APP_SERVICES, type Listener, SERVER_SERVICES } from './services';

const POLL_INTERVAL_MS = 500;
const LABEL_COLUMN_WIDTH = 22;

async function isReady(listener: Listener): Promise<boolean> {
  if (!listener.path) {
    return isListening(listener);
  }
  // The Functions emulator answers 404 until it has loaded the functions.
  const response = await fetch(`${getUrl(listener)}/catalog`).catch(() => null);
  return response !== null && response.status !== 404;
}

function getUrl({ host, port, path = '' }: Listener): string {
  return `http://${host}:${port}${path}`;
}

async function printAddressesWhenReady(listeners: Listener[]): Promise<void> {
  for (const listener of listeners) {
    while (!(await isReady(listener))) {
      await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
  const rows = listeners.map(
    listener => `  ${listener.label.padEnd(LABEL_COLUMN_WIDTH)}${getUrl(listener)}`,
  );
  console.log(['', 'Becoming is running. Ctrl-C stops it.', ...rows, ''].join('\n'));
}

async function launchServices(): Promise<void> {
  const { values } = parseArgs({ options: { 'server-only': { type: 'boolean' } } });
  const services = values['server-only'] ? SERVER_SERVICES : [...APP_SERVICES, ...SERVER_SERVICES];
  const listeners = services.flatMap(service => service.listeners);

  const problems = await findStartupProblems(listeners);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    process.exitCode = 1;
    return;
  }

  const { result } = concurrently(services, {
    prefixColors: 'auto',
    killOthersOn: ['success', 'failure'],
    killSignal: 'SIGINT',
  });
  void printAddressesWhenReady(listeners);
  await result.catch(() => {
    // concurrently has already printed which service failed.
    process.exitCode = 1;
  });
}

void launchServices();
