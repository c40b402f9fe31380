// Runs the development processes until Ctrl-C, or until one of them exits.
import concurrently from 'concurrently';

const EXPO_PORT = 8081;
const PREVIEW_PORT = 8082;
const apiUrl = process.env.PUBLIC_URL ?? 'http://127.0.0.1:8000';
const apiHost = new URL(apiUrl).hostname;
const expoEnvironment = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log(`\nApp in a browser      http://localhost:${PREVIEW_PORT}`);
console.log(`Development build     http://${apiHost}:${EXPO_PORT}\n`);

const { result } = concurrently(
  [
    { name: 'api', command: 'poetry run python -m dev.api', cwd: 'server' },
    { name: 'worker', command: 'poetry run python -m dev.worker', cwd: 'server' },
    { name: 'console', command: 'npm run -s dev -w console', env: { API_URL: apiUrl } },
    {
      name: 'phone',
      command: `npm run -s start -w mobile -- --port ${EXPO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `npm run -s preview -w mobile -- --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { prefixColors: ['auto'], padPrefix: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
