import { screen, userEvent } from '@testing-library/react-native';

/** Waits for the button with the accessible name `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Waits for the field labelled `label`, and replaces its text as a password manager would. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function pressTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
