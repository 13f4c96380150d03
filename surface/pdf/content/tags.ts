import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Tag } from '../analysis/types';

interface StructureNode {
  role?: string;
  id?: string;
  children?: StructureNode[];
}

/** All that lies within one of these is a part of it. */
const WHOLE = /^(Table|Figure|Formula|Note|FENote|Caption|H\d?|Title)$/;
const BLOCK = /^(P|LI|TOCI|BlockQuote|Div|Sect|Part|Art|Document|Aside|L|TOC)$/;
const ROLES: Record<string, string> = {
  FENote: 'Note',
  Sect: 'Div',
  Part: 'Div',
  Art: 'Div',
  Document: 'Div',
  BlockQuote: 'Div',
};

/** The block of the structure that each piece of marked content on a page belongs to, by its id. */
export async function readTags(page: PDFPageProxy): Promise<Map<number, Tag>> {
  const tags = new Map<number, Tag>();
  let order = 0;
  function visit({ role = '', id, children = [] }: StructureNode, within: Tag, isItemStart: boolean): void {
    const [, number] = /_mc(\d+)$/.exec(id ?? '') ?? [];
    if (number) tags.set(Number(number), within);
    // A table's caption is text, and a formula within a paragraph is a part of that.
    const isBlock = WHOLE.test(within.role)
      ? role === 'Caption' || (role === 'Table' && within.role === 'Figure')
      : role === 'Formula' || role === 'Code'
        ? within.role === 'Div'
        : (WHOLE.test(role) || BLOCK.test(role)) && !(role === 'P' && isItemStart);
    const tag = isBlock ? { order: order++, role: ROLES[role] ?? role } : within;
    children.forEach((child, index) => visit(child, tag, role === 'LI' || (isItemStart && index === 0)));
  }
  visit(((await page.getStructTree()) as StructureNode | null) ?? {}, { order: order++, role: 'Div' }, false);
  return tags;
}
