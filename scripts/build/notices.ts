import { globSync, readFileSync, writeFileSync } from 'node:fs';

/** The licence of every package that can end up in a build, fonts included, served at /notices.txt. */
export async function buildNotices(): Promise<void> {
  const { packages }: { packages: Record<string, { version: string; license?: string; dev?: boolean }> } =
    JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const byText = new Map<string, string[]>();
  for (const [folder, { version, license, dev }] of Object.entries(packages)) {
    if (!folder || dev) continue;
    const texts = globSync(`${folder}/{LICEN[CS]E,licen[cs]e,NOTICE}{,.md,.txt,_FONT}`).map((path) =>
      readFileSync(path, 'utf8').trim(),
    );
    const text = texts.join('\n\n') || `Licence: ${license ?? 'see the package'}`;
    byText.set(text, [...(byText.get(text) ?? []), `${folder.replace(/.*node_modules\//, '')} ${version}`]);
  }
  writeFileSync(
    'dist/web/notices.txt',
    [...byText].map(([text, names]) => `===== ${names.join(', ')}\n\n${text}\n`).join('\n'),
  );
}
