import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '../../../../test/app/interactions';
import { launchTestApp } from '../../../../test/app/testDevice';
import { setUpTestBackend } from '../../../../test/backend/testBackend';
import { addTestEmail, createTestUser, getMailedCode } from '../../../../test/factories/users';

const email = 'mira@example.com';
const backend = setUpTestBackend();

beforeEach(async () => addTestEmail(backend, await createTestUser(backend, 'mira'), email));

function getWrongCode() {
  return getMailedCode(backend, email) === '000000' ? '000001' : '000000';
}

async function submitAddress(address: string) {
  await enterText('Email', address);
  await pressButton('Send code');
}

async function requestCode(address: string) {
  await submitAddress(address);
  await screen.findByText('Check your email');
}

async function openSignIn() {
  const device = await launchTestApp(backend);
  await pressButton('I have an account');
  return device;
}

it('restores the account as soon as the code is complete', async () => {
  await openSignIn();
  await requestCode(' Mira@Example.com ');

  await enterText('6-digit code', getMailedCode(backend, email));

  await openTab('Profile');
  expect(await screen.findByText('mira')).toBeOnTheScreen();
});

it('explains a malformed address', async () => {
  await openSignIn();

  await submitAddress('mira@');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
});

it('keeps the address for a retry after an SMTP failure', async () => {
  await openSignIn();
  backend.mailer.failure = new Error('Connection refused');
  await submitAddress(email);
  await screen.findByText(/couldn't send the email/);
  backend.mailer.failure = null;

  await pressButton('Send code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

it('empties the field after a wrong code', async () => {
  await openSignIn();
  await requestCode(email);

  await enterText('6-digit code', getWrongCode());

  expect(await screen.findByText('That code is wrong or has expired')).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

it('keeps the code after a network failure', async () => {
  const device = await openSignIn();
  await requestCode(email);
  await device.setOnline(false);
  await enterText('6-digit code', getMailedCode(backend, email));
  await screen.findByText(/No connection/);
  await device.setOnline(true);

  await pressButton('Verify');

  expect(await screen.findByRole('tab', { name: 'Camera' })).toBeSelected();
});

it('shows the lock after the fifth wrong code', async () => {
  await openSignIn();
  await requestCode(email);
  const code = getWrongCode();
  await Promise.all(
    Array.from({ length: 4 }, () => backend.anonymous.post('/email/verify', { email, code })),
  );

  await enterText('6-digit code', code);

  expect(
    await screen.findByText('Too many wrong codes. Try again in 15 minutes.'),
  ).toBeOnTheScreen();
});

it('offers no resend during the countdown', async () => {
  await openSignIn();

  await requestCode(email);

  expect(screen.getByText(/^Resend in \d+ s$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

it('sends a new code after the countdown', async () => {
  await openSignIn();
  await requestCode(email);
  const mailCount = backend.mailer.sentMails.length;
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  await pressButton('Resend code').finally(() => clockSpy.mockRestore());

  await screen.findByText('We sent you a new code');
  expect(backend.mailer.sentMails).toHaveLength(mailCount + 1);
});

it('shows an added address on Profile', async () => {
  await launchTestApp(backend, await createTestUser(backend), '/profile');
  await pressButton('Add email');
  await requestCode('sam@example.com');

  await enterText('6-digit code', getMailedCode(backend, 'sam@example.com'));

  expect(await screen.findByRole('button', { name: 'Change email' })).toHaveTextContent(
    /sam@example\.com/,
  );
});

it("names the cause when the address is another account's", async () => {
  await launchTestApp(backend, await createTestUser(backend), '/email');
  await requestCode(email);

  await enterText('6-digit code', getMailedCode(backend, email));

  expect(await screen.findByText('That email belongs to another account')).toBeOnTheScreen();
});
