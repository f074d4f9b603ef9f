/** The test server picks its own port, which its `shareUrl` therefore lacks. */
export function getShareUrl(backend, ride) {
  return backend.apiUrl + new URL(ride.shareUrl).pathname;
}

export async function submitForm(page, text) {
  await page.getByRole('textbox').fill(text);
  await Promise.all([page.waitForEvent('load'), page.getByRole('button').click()]);
}

/** Submits the deletion page's first form, and resolves to the mailed code. */
export async function requestDeletionCode({ page, backend, anonymousClient }, email) {
  await page.goto(`${backend.apiUrl}/delete-account`);
  await submitForm(page, email);
  const { items } = await anonymousClient.get('/dev/mail');
  return items.findLast(mail => mail.to === email).text.match(/\d{6}/)[0];
}
