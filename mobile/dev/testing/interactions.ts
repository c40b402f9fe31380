import { act, screen, userEvent } from '@testing-library/react-native';

import type { FakePhone } from '../fakes/createFakePhone';

/** Waits for the button with the accessible name `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the field labelled `label`, and replaces its text as a password manager would. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressTab(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

/** Delivers a push, which starts a sync. */
export async function receivePush(phone: FakePhone): Promise<void> {
  await act(() => phone.receivePush());
}
