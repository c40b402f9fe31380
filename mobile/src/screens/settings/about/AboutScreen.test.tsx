import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../../../../dev/testing/interactions';
import { createClientFixture, renderApp } from '../../../../dev/testing/renderApp';

async function openAbout() {
  const app = await renderApp(createClientFixture());
  await pressTab('Settings');
  await pressButton(/^About Kiem/);
  return app;
}

async function writeQuestion(body: string) {
  const app = await openAbout();
  await pressButton('Contact support');
  await fillField('Your question', body);
  return app;
}

it('shows the version', async () => {
  await openAbout();

  expect(await screen.findByText(/^Version .?1\.0\.0/)).toBeOnTheScreen();
});

it('expands an answer of the FAQ', async () => {
  await openAbout();
  await pressButton('Frequently asked questions');

  await pressButton('How do I move or cancel an appointment?');

  expect(screen.getByText(/^Call your practice\./)).toBeOnTheScreen();
});

it('says who can see the dossier', async () => {
  await openAbout();

  await pressButton('Privacy and security');

  expect(await screen.findByText(/only you and the staff of your practice/)).toBeOnTheScreen();
});

it.each([
  ['support', 'Contact support', 'Your question'],
  ['feedback', 'Give feedback', 'Your feedback'],
])('sends a message of the kind %s', async (kind, rowTitle, fieldLabel) => {
  const { api } = await openAbout();
  await pressButton(rowTitle);
  await fillField(fieldLabel, 'The photo does not open.\n');

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  expect(api.requests).toContainEqual(
    expect.objectContaining({ input: { kind, body: 'The photo does not open.' } }),
  );
});

describe('the support form', () => {
  it('counts an emoji as one character', async () => {
    await writeQuestion('Hi 🌷');

    expect(screen.getByText('4 of 2000')).toBeOnTheScreen();
  });

  it.each([
    ['only spaces', '   ', 'Write your message first.'],
    ['2,001 characters', 'a'.repeat(2001), /too long/],
  ])('rejects %s', async (_description, body, expectedError) => {
    await writeQuestion(body);

    await pressButton('Send');

    expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen();
  });

  it('keeps the message when sending fails', async () => {
    const { api } = await writeQuestion('The photo does not open.');
    api.failRequests('POST /feedback', 429, 'rate_limited');

    await pressButton('Send');

    expect(await screen.findByRole('alert', { name: /Wait a few minutes/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('The photo does not open.');
  });

  it('keeps the message when the user goes back and then chooses to keep editing', async () => {
    await writeQuestion('The photo');
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('The photo');
  });

  it('closes when the user goes back and chooses to discard', async () => {
    await writeQuestion('The photo');
    await pressButton('Back');

    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Give feedback' })).toBeOnTheScreen();
  });
});
