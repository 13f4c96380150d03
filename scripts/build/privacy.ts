import { marked } from 'marked';
import { readFile, writeFile } from 'node:fs/promises';

const STYLE = `
  :root { color-scheme: light dark; --paper: #f7f2e8; --ink: #221d17; --line: #ddd4c2 }
  @media (prefers-color-scheme: dark) { :root { --paper: #151310; --ink: #eee7d9; --line: #3b352d } }
  body { max-width: 46em; margin: auto; padding: 20px; background: var(--paper); color: var(--ink); font: 17px/1.5 system-ui, sans-serif }
  h1, h2 { font-family: Georgia, serif }
  table { border-collapse: collapse; font-size: 15px }
  th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid var(--line); text-align: left; vertical-align: top }`;

/** The privacy policy that the app links to is docs/privacy.md. */
export async function buildPrivacyPage(): Promise<void> {
  await writeFile(
    'public/privacy.html',
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Reading Focus Timer</title>
<style>${STYLE}</style>
<main>${await marked(await readFile('docs/privacy.md', 'utf8'))}</main>
</html>
`,
  );
}
