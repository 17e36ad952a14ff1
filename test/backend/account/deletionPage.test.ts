import { submitDeletionForm } from '../../../functions/src/deletion/serveDeletionPage';
import { createTestEmail } from '../../support/authEmulator';
import { createTestBackend, type TestUser } from '../../support/backend';

const backend = createTestBackend();
const { mailer } = backend.services;
let member: TestUser;

beforeEach(async () => {
  mailer.isAvailable = true;
  member = await backend.createTestUser();
});
afterAll(() => backend.close());

function submitForm(body: unknown) {
  return submitDeletionForm({ ...backend, idToken: undefined, clientIp: undefined }, body);
}

function readLastCode() {
  return mailer.sentMails.at(-1)?.subject.match(/\d{6}/)?.[0] ?? '';
}

async function isAccountActive() {
  return !(await backend.auth.getUser(member.uid)).disabled;
}

test('deletes the account when the mailed code is entered, however both are typed', async () => {
  await submitForm({ email: ` ${member.email.toUpperCase()} ` });
  const html = await submitForm({
    email: member.email,
    code: readLastCode().replace(/.../, '$& '),
  });

  expect(html).toContain('Your account is deleted');
  expect(await isAccountActive()).toBe(false);
});

test('does not accept a sign-in code', async () => {
  await member.api.signIn.requestCode({ email: member.email, purpose: 'sign_in' });
  const html = await submitForm({ email: member.email, code: readLastCode() });

  expect(html).toContain('role="alert"');
  expect(await isAccountActive()).toBe(true);
});

test('keeps the account when the code is wrong', async () => {
  await submitForm({ email: member.email });
  const code = readLastCode() === '000000' ? '000001' : '000000';

  expect(await submitForm({ email: member.email, code })).toContain('That code doesn’t match');
  expect(await isAccountActive()).toBe(true);
});

test('answers alike for an address with and without an account', async () => {
  const email = createTestEmail();
  const memberHtml = await submitForm({ email: member.email });

  expect(await submitForm({ email })).toBe(memberHtml.replaceAll(member.email, email));
});

test('tells the owner of an address that it has no account', async () => {
  const email = createTestEmail();
  await submitForm({ email });

  expect(await submitForm({ email, code: readLastCode() })).toContain('There’s nothing to delete');
});

test('escapes the text that it shows again', async () => {
  expect(await submitForm({ email: '"><b>bold' })).toContain('value="&quot;&gt;&lt;b&gt;bold"');
});

test.each([undefined, { email: ['a', 'b'] }, { email: 'a'.repeat(1000) }])(
  'asks for the address again after malformed body %#',
  async (body) => {
    expect(await submitForm(body)).toContain('Enter an address like');
  },
);

test('says so when mail cannot be sent', async () => {
  mailer.isAvailable = false;

  expect(await submitForm({ email: member.email })).toContain('We can’t send e-mail right now');
});
