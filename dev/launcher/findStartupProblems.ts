import { spawnSync } from 'node:child_process';
import { isListening } from './isListening';
import type { Listener } from './services';

const PREREQUISITES = [
  {
    command: 'firebase --version',
    problem: 'The Firebase CLI is not on PATH. Install it: npm install --global firebase-tools@14',
  },
  {
    command: 'java -version',
    problem: 'Java is not on PATH. The Firestore emulator needs Java 17 or newer.',
  },
];

/** Returns one message for each missing prerequisite and each busy port. */
export async function findStartupProblems(listeners: Listener[]): Promise<string[]> {
  const problems = PREREQUISITES.filter(
    ({ command }) => spawnSync(command, { shell: true, stdio: 'ignore' }).status !== 0,
  ).map(({ problem }) => problem);
  for (const listener of listeners) {
    if (await isListening(listener)) {
      problems.push(`Port ${listener.port} (${listener.label}) is in use. Stop the process on it.`);
    }
  }
  return problems;
}
