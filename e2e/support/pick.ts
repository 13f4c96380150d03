/** Presses a control that opens the file chooser, and picks a file `{ name, bytes }`. */
export async function pickWith(page, control, { name, bytes }) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
}
