import type { Tokens } from '../../src/api/auth';
import type { FakePhone } from '../fakes/createFakePhone';

/** Leaves `phone` as it is after a sign-in a moment ago, with an empty cache. */
export async function saveSession({ gateways }: FakePhone, tokens: Tokens): Promise<void> {
  const { secureStore, lifecycle } = gateways;
  await secureStore.setItem('tokens', JSON.stringify(tokens));
  await secureStore.setItem('lastActivity', JSON.stringify(lifecycle.readClock()));
}
