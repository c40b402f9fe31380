import type { components } from './generated/openapi';

export type { paths } from './generated/openapi';

/** A request or response type of the server's OpenAPI file, by schema name. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
