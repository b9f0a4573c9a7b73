/** Starts the API with the fake TDX, Metro for a phone, and the browser preview. */
import { spawnSync } from 'node:child_process';

import concurrently from 'concurrently';

import { getDevPorts } from './devPorts.mts';

const SERVER_DIRECTORY = 'apps/server';
const PYTHON = '.venv/bin/python';
const INSTALL_COMMAND =
  'python3.11 -m venv apps/server/.venv && apps/server/.venv/bin/pip install -r apps/server/requirements.lock';

const ports = getDevPorts(Number(process.env.DEV_API_PORT ?? 8000));

if (spawnSync(PYTHON, ['-c', 'import daohang.app'], { cwd: SERVER_DIRECTORY }).status !== 0) {
  console.error(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  process.exit(1);
}
if (
  spawnSync(PYTHON, ['-m', 'dev', '--check'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' })
    .status !== 0
) {
  process.exit(1);
}

console.log(
  `Browser preview: http://localhost:${ports.preview} (once the API is up). Ctrl-C stops everything.`,
);
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const { result } = concurrently(
  [
    { name: 'server', cwd: SERVER_DIRECTORY, command: `${PYTHON} -m dev` },
    {
      name: 'metro',
      cwd: 'apps/mobile/dev/device',
      command: `expo start --port ${ports.metro}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      cwd: 'apps/mobile/dev/browser',
      command: `expo start --port ${ports.preview}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
