import type { Schema } from '@kiem/common/api';
import type { ApiClient } from '../../support/api';

const SAMPLE_PASSWORD = 'kiem-test-wachtwoord';

export const SAMPLE_ADMIN = { email: 'marit@delinde.example', password: SAMPLE_PASSWORD };
export const SAMPLE_MIDWIFE = { email: 'fenna@delinde.example', password: SAMPLE_PASSWORD };
export const SAMPLE_CLIENT = { email: 'sanne@example.org', password: SAMPLE_PASSWORD };

/** Returns the console URL of a path such as `clients/{Sanne}/scans` in the sample practice. */
export async function getSampleUrl(publicApi: ApiClient, path: string): Promise<string> {
  const api = await publicApi.signIn(SAMPLE_ADMIN, 'console');
  const { memberships } = await api.get<Schema<'Me'>>('/me');
  const practicePath = `/practices/${memberships[0]?.practiceId}`;
  const { items } = await api.get<Schema<'DossierPage'>>(
    `/staff${practicePath}/dossiers?filter=all&pageSize=100`,
  );
  const getDossierId = (_: string, name: string) =>
    items.find(({ givenName }) => givenName === name)?.id ?? name;
  return `/console${practicePath}/${path.replace(/{(\w+)}/, getDossierId)}`;
}
