import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakePhone, type FakePhone, type FakePhoneOptions } from '../fakes/createFakePhone';
import { FakePhoneApp } from '../fakes/FakePhoneApp';
import { createMemoryApi, type MemoryApi } from '../memoryApi/createMemoryApi';
import type { Account } from '../memoryApi/state';
import { saveSession } from './savedSession';

interface RenderAppOptions extends FakePhoneOptions {
  api?: MemoryApi;
  /** The account that is signed in at launch. */
  account?: Account;
}

/** Launches the real App on `phone`, and returns when its first screen is shown. */
export async function launchApp(phone: FakePhone) {
  await render(<FakePhoneApp phone={phone} />);
  await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  return userEvent.setup();
}

/** Launches the real App on a fake phone that talks to the in-memory API. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { api = createMemoryApi(), account, ...phoneOptions } = options;
  const phone = createFakePhone(api.backend, phoneOptions);
  if (account) await saveSession(phone, api.createSession(account));
  return { api, phone, user: await launchApp(phone) };
}

/** Returns an in-memory API with one client, who has one dossier in week 11. */
export function createClientFixture() {
  const api = createMemoryApi();
  const account = api.addAccount();
  return { api, account, dossier: api.addDossier(account) };
}

/** Pulls down the list of the screen that is shown. */
export async function pullToRefresh(): Promise<void> {
  const scrollView = screen.root
    ?.queryAll((instance) => Boolean(instance.props.refreshControl))
    .at(-1);
  if (!scrollView) throw new Error('No mounted scroll view has a refreshControl');
  await act(() => scrollView.props.refreshControl.props.onRefresh());
}
