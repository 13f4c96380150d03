/** Presses a control that opens the file chooser, and picks a file `{ name, bytes }`. */
export async function pickWith(page, control, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}

export async function deleteCurrentBook(page) {
  await page.getByTestId('tab-library').click();
  await page.getByTestId('current-book').click({ button: 'right' });
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await page
    .getByRole('dialog', { name: 'Delete this book?' })
    .getByRole('button', { name: 'Delete' })
    .click();
}
