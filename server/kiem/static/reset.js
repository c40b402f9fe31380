const REQUEST_TIMEOUT_MS = 15_000;
const OUTCOMES_BY_STATUS = { 204: 'done', 410: 'invalid', 429: 'rateLimited' };

const token = location.hash.slice(1);
const form = document.getElementById('form');
const passwordInput = document.getElementById('password');
const errorElement = document.getElementById('error');
const submitButton = document.getElementById('submit');

/** Returns the id of a result section, or a key of the error element's dataset. */
async function requestReset(password) {
  try {
    const response = await fetch('/auth/reset', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, password }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.status !== 422) return OUTCOMES_BY_STATUS[response.status] ?? 'failed';
    const { fields } = await response.json();
    return fields.token ? 'invalid' : 'invalidLength';
  } catch {
    return 'offline';
  }
}

function showResult(sectionId) {
  const section = document.getElementById(sectionId);
  form.hidden = true;
  section.hidden = false;
  section.focus();
}

function showError(errorKey) {
  errorElement.textContent = errorElement.dataset[errorKey];
  passwordInput.setAttribute('aria-invalid', String(errorKey === 'invalidLength'));
  passwordInput.focus();
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  errorElement.textContent = '';
  submitButton.disabled = true;
  const outcome = await requestReset(passwordInput.value);
  submitButton.disabled = false;
  if (outcome in errorElement.dataset) showError(outcome);
  else showResult(outcome);
});

document.getElementById('show-password').addEventListener('change', (event) => {
  passwordInput.type = event.target.checked ? 'text' : 'password';
});

if (token) form.hidden = false;
else showResult('invalid');
