import axios from 'axios';

const CSRF_FIELD = /name="csrf_token"[^>]* value="([^"]+)"/;

/** Does what the browser does on the sign-in page, and returns the deep link. */
export const submitSignInPage = async ({ url, account, httpAdapter }) => {
  const browser = axios.create({
    adapter: httpAdapter,
    maxRedirects: 0,
    validateStatus: null,
  });
  const page = await browser.get(url);
  const cookies = (page.headers['set-cookie'] ?? []).map(
    cookie => cookie.split(';')[0],
  );
  const form = new URLSearchParams({
    csrf_token: String(page.data).match(CSRF_FIELD)?.[1] ?? '',
    email: account.email,
    password: account.password,
  });
  const response = await browser.post(url, form.toString(), {
    headers: { Cookie: cookies.join('; ') },
  });
  if (!response.headers.location) {
    throw new Error(`Sign-in of ${account.email} gave ${response.status}`);
  }
  return response.headers.location;
};
