/** expo-sharing's extension takes only file URLs and PDFs, and some apps offer a book under its own type alone. */
const { withXcodeProject } = require('expo/config-plugins');
const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const BEFORE = '    if provider.hasItemConformingToTypeIdentifier(UTType.url.identifier) &&';
/** Asking for the book's own type also passes over a web address or a cover picture that is offered beside it. */
const BOOKS = `    for bookType in [UTType.epub, UTType.pdf] where provider.hasItemConformingToTypeIdentifier(bookType.identifier) {
      return await handleFile(provider, type: .file, utType: bookType)
    }

`;

// The library copies its Swift in a dangerous mod, and those all run before this one.
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const path = join(
      mod.modRequest.platformProjectRoot,
      'expo-sharing-extension/ShareIntoViewController.swift',
    );
    const source = readFileSync(path, 'utf8');
    if (!source.includes(BEFORE)) throw new Error(`${path} is not as with-shared-epubs expects it.`);
    if (!source.includes(BOOKS)) writeFileSync(path, source.replace(BEFORE, BOOKS + BEFORE));
    return mod;
  });
