import path from 'node:path';
import { OUTPUT_DIRECTORY, SECOND_FACTOR_SERVER_URL, SERVER_URL } from './environment';

const CONSOLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'console');
const BUILD_COMMAND = `npm run build --workspace console -- --outDir "${CONSOLE_DIRECTORY}" --emptyOutDir --logLevel warn`;

function getServerCommand(url: string, options: string): string {
  return `poetry -C server run python -m dev.test_server --port ${new URL(url).port} --console-directory "${CONSOLE_DIRECTORY}" ${options}`;
}

/** `command` runs in the repository's root, and has started once `url` answers. */
export function createWebServer(url: string, command: string) {
  return {
    command,
    url,
    cwd: path.join(import.meta.dirname, '../..'),
    timeout: 600_000,
    // SIGTERM lets a test server drop its temporary database.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  } as const;
}

/** Returns the two test servers. `options` are the arguments of the one at SERVER_URL. */
export function createTestServers(options = '') {
  // Playwright starts these in order, so the second one finds the build.
  return [
    createWebServer(
      `${SERVER_URL}/health/ready`,
      `${BUILD_COMMAND} && ${getServerCommand(SERVER_URL, options)}`,
    ),
    createWebServer(
      `${SECOND_FACTOR_SERVER_URL}/health/ready`,
      getServerCommand(SECOND_FACTOR_SERVER_URL, '--second-factor'),
    ),
  ];
}
