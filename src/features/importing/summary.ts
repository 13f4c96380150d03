import { i18n } from '@/i18n';
import { toast } from '@/ui';
import type { Imported } from './import-book';

const KINDS = ['added', 'newEdition', 'alreadyHere', 'refused'] as const;

/** Says what became of a batch. A single book speaks for itself by opening, unless it took another edition's place. */
export function announce(results: Imported[]): void {
  const kinds = results.map((result) => ('outcome' in result ? result.outcome : 'refused'));
  if (kinds.length === 1 && kinds[0] !== 'newEdition') return;
  const unplaced = results.reduce((sum, result) => sum + (('unplaced' in result && result.unplaced) || 0), 0);
  const [title = '', ...more] = [
    ...KINDS.filter((kind) => kinds.includes(kind)).map((kind) =>
      i18n.t(`importing.summary.${kind}`, { count: kinds.filter((other) => other === kind).length }),
    ),
    ...(unplaced > 0 ? [i18n.t('importing.summary.unplaced', { count: unplaced })] : []),
  ];
  const gained = kinds.includes('added') || kinds.includes('newEdition');
  toast(title, { message: more.join(' · ') || undefined, problem: !gained && kinds.includes('refused') });
}
