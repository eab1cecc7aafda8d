import { spawn } from 'node:child_process';
import { retry } from 'es-toolkit';

const EXPO_SCRIPT = 'node_modules/expo/bin/cli';

/** Serves the Expo project in `projectDirectory` while `task` runs. */
export async function runWithMetro(
  projectDirectory: string,
  port: number,
  task: (url: string) => Promise<void>,
): Promise<void> {
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [EXPO_SCRIPT, 'start', projectDirectory, '--localhost', '--port', String(port)],
    {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  try {
    await retry(() => fetch(`${url}/status`), { retries: 240, delay: 500 });
    await task(url);
  } finally {
    metro.kill();
  }
}
