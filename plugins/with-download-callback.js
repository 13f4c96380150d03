/** The downloader's plugin puts its background callback in the file's last class. iOS calls only AppDelegate. */
const { withAppDelegate } = require('expo/config-plugins');

const CALLBACK = /\n {2}func application\(\n.*\n\s*handleEventsForBackgroundURLSession[\s\S]*?\n {2}}\n/;
const APP_DELEGATE_END = /(^class AppDelegate\b[\s\S]*?\n)}$/m;

/** ExpoAppDelegate has this method too, and its modules' sessions still need it. */
const OVERRIDE = `
  public override func application(
    _ application: UIApplication,
    handleEventsForBackgroundURLSession identifier: String,
    completionHandler: @escaping () -> Void
  ) {
    if identifier.hasSuffix(".backgrounddownloadtask") {
      RNBackgroundDownloader.setCompletionHandlerWithIdentifier(identifier, completionHandler: completionHandler)
    } else {
      super.application(application, handleEventsForBackgroundURLSession: identifier, completionHandler: completionHandler)
    }
  }
`;

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents;
    if (source.includes(OVERRIDE)) return mod;
    if (!CALLBACK.test(source) || !APP_DELEGATE_END.test(source)) {
      throw new Error('AppDelegate.swift is not as with-download-callback expects it.');
    }
    mod.modResults.contents = source.replace(CALLBACK, '').replace(APP_DELEGATE_END, `$1${OVERRIDE}}`);
    return mod;
  });
