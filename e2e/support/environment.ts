import path from 'node:path';

const PORT = Number(process.env.E2E_PORT ?? 8200);

export const SERVER_URL = `http://127.0.0.1:${PORT}`;

/** A spec selects this server with `test.use({ baseURL: SECOND_FACTOR_SERVER_URL })`. */
export const SECOND_FACTOR_SERVER_URL = `http://127.0.0.1:${PORT + 1}`;

/** The app's browser preview, which only the screenshots use. */
export const PREVIEW_URL = `http://127.0.0.1:${PORT + 2}`;

/** Holds the console's build and the artifacts of failed tests. */
export const OUTPUT_DIRECTORY = path.resolve(
  process.env.E2E_OUTPUT_DIRECTORY ?? path.join(import.meta.dirname, '../../test-results'),
);
