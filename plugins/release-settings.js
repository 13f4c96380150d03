/** Throws unless the settings are fit for a phone's release, where the default server would be the phone itself. */
function checkReleaseSettings(settings) {
  const address = settings.EXPO_PUBLIC_CLASSICS_URL ?? '';
  const url = URL.canParse(address) ? new URL(address) : null;
  if (url?.protocol === 'https:' && !/^(localhost|127\.[\d.]+|\[::1\])$/.test(url.hostname)) return;
  throw new Error(
    `A release for phones needs EXPO_PUBLIC_CLASSICS_URL, the https address of your server. It is ${address || 'not set'}. See docs/phones.md.`,
  );
}

module.exports = { checkReleaseSettings };
