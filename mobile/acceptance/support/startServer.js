const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');
const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function waitUntilReady(apiUrl, server) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/health/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  server.kill();
  throw new Error(`dev.test_server did not become ready at ${apiUrl}; see its output above`);
}

/** Starts the real API on a temporary database, and gives the tests its address. */
module.exports = async function startServer() {
  const port = await findFreePort();
  const server = spawn('poetry', ['run', 'python', '-m', 'dev.test_server', '--port', `${port}`], {
    cwd: SERVER_DIRECTORY,
    stdio: 'inherit',
  });
  await once(server, 'spawn');
  const apiUrl = `http://127.0.0.1:${port}`;
  await waitUntilReady(apiUrl, server);
  process.env.TEST_API_URL = apiUrl;
  globalThis.testServer = server;
};
