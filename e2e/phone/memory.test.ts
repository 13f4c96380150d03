import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { writeScan } from '@testing/make-scan';
import { removeFolder, scratchFolder } from '../support/server';
import { hasWebView, openWebView } from './webview';

/** Imports and opens a scan in a fresh WebView, and turns a page. */
async function peakFor(megabytes) {
  const folder = scratchFolder();
  onTestFinished(() => removeFolder(folder));
  writeScan(join(folder, 'scan.pdf'), megabytes);
  const view = await openWebView();
  onTestFinished(view.close);
  await view.open(join(folder, 'scan.pdf'));
  await view.turn();
  await expect.poll(view.textInView).toContain('Scanned sheet 2');
  return view.peakMemory();
}

it.skipIf(!hasWebView())(
  'opens a PDF of 400 MB in at most 1.5 times the memory for one of 40 MB',
  async () => {
    const [small, large] = [await peakFor(40), await peakFor(400)];
    console.info(`Peak memory: ${Math.round(small / 1e6)} MB and ${Math.round(large / 1e6)} MB`);
    expect(large / small).toBeLessThanOrEqual(1.5);
  },
);
