import { MAX_EMAIL_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@sorrel/domain';
import escapeHtml from 'escape-html';

/** The colours are those of the app's theme. */
const STYLE_SHEET = `
:root { color-scheme: light dark; --background: #F8F4EC; --surface: #FFFDF9; --border: #E4DCCC;
  --borderStrong: #8C8471; --text: #252A23; --textSecondary: #595F54; --primary: #3C6346;
  --onPrimary: #FFFDF9; --danger: #A1322A; --dangerTint: #FAE6E2; }
@media (prefers-color-scheme: dark) {
  :root { --background: #141814; --surface: #1E241F; --border: #303830; --borderStrong: #73806F;
    --text: #F3F1E9; --textSecondary: #B4B9AC; --primary: #9CC59F; --onPrimary: #13201A;
    --danger: #F1A399; --dangerTint: #3B2220; }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; }
main { display: grid; gap: 1rem; max-width: 30rem; margin: auto; padding: 2.5rem 1.25rem; overflow-wrap: anywhere; }
header { color: var(--primary); font-size: 1.25rem; font-weight: 700; }
h1 { font-size: 1.75rem; line-height: 1.2; }
h2, label { font-size: 1rem; font-weight: 600; }
p, li { color: var(--textSecondary); }
ul { padding-left: 1.25rem; }
a { color: var(--primary); font-weight: 600; padding: .625rem 0; }
form, section { display: grid; gap: .625rem; padding: 1rem; background: var(--surface);
  border: 1px solid var(--border); border-radius: 1.5rem; }
input, button { width: 100%; min-height: 3.25rem; padding: 0 1rem; font: inherit; }
input { color: inherit; background: none; border: 1px solid var(--borderStrong); border-radius: .875rem; }
button { color: var(--onPrimary); background: var(--primary); border: 0; border-radius: 1rem;
  font-weight: 600; cursor: pointer; }
button.danger { color: var(--danger); background: var(--dangerTint); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
#error { color: var(--danger); }`;

const CONSEQUENCES = `
<section>
  <h2>What happens</h2>
  <ul>
    <li>Sign-in stops working and your public recipes disappear at once.</li>
    <li>Your profile, diary, comments, messages and photos are removed within 30 days.</li>
    <li>We keep only purchase transaction numbers and moderation decisions, without your name or content.</li>
    <li>A paid plan has to be cancelled in your app store.</li>
  </ul>
  <p>For a copy of your data, first open Settings in the app and choose Export your data.</p>
</section>`;

function renderPage(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Sorrel</title>
<style>${STYLE_SHEET}</style>
</head>
<body><main><header>Sorrel</header><h1>${title}</h1>${content}</main></body>
</html>`;
}

function renderField(name: string, label: string, attributes: string, error?: string): string {
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error"' : '';
  return `<label for="${name}">${label}</label>
<input id="${name}" name="${name}" required ${attributes} ${errorAttributes}>
${error ? `<p id="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

export function renderEmailPage(email = '', error?: string): string {
  const attributes = `type="email" autocomplete="email" maxlength="${MAX_EMAIL_LENGTH}" value="${escapeHtml(email)}"`;
  return renderPage(
    'Delete your account',
    `<p>Enter the address that you use for Sorrel. We’ll send a code to check that it’s yours.</p>
<form method="post">
${renderField('email', 'E-mail address', attributes, error)}
<button>Send me a code</button>
</form>${CONSEQUENCES}`,
  );
}

export function renderCodePage(email: string, error?: string): string {
  const attributes = 'inputmode="numeric" autocomplete="one-time-code" autofocus';
  return renderPage(
    'Check your inbox',
    `<p>We sent a six-digit code to ${escapeHtml(email)}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Deleting your account can’t be undone.</p>
<form method="post">
<input type="hidden" name="email" value="${escapeHtml(email)}">
${renderField('code', 'Six-digit code', attributes, error)}
<button class="danger">Delete my account</button>
</form>
<a href="">Ask for a new code</a>${CONSEQUENCES}`,
  );
}

export function renderDeletedPage(): string {
  return renderPage(
    'Your account is deleted',
    '<p>Your public recipes are gone, and the rest is being removed now. A phone that was signed in clears itself when it next opens Sorrel online. Thank you for eating with us.</p>',
  );
}

export function renderNoAccountPage(email: string): string {
  return renderPage(
    'There’s nothing to delete',
    `<p>No Sorrel account uses ${escapeHtml(email)}.</p><a href="">Try another address</a>`,
  );
}
