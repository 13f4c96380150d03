import { pagesShown } from './app';

async function until(holds) {
  for (const start = Date.now(); !(await holds()); await new Promise((resolve) => setTimeout(resolve, 10))) {
    if (Date.now() - start > 30_000) throw new Error(`It never held that ${holds}`);
  }
}

const surfaceOf = (page) => page.frameLocator('iframe[title="Book"]');

/** The document that holds the text in view. */
export const textOf = (page, format = 'epub') =>
  format === 'pdf'
    ? surfaceOf(page).locator('.screen.current')
    : surfaceOf(page).frameLocator('.screen.current iframe >> nth=0').locator('body');

/** The page number, and the hairline that moves with every turn. */
const footer = (page) =>
  page.evaluate(() =>
    [
      document.querySelector('[data-testid=reader-page]')?.textContent,
      document.querySelector<HTMLElement>('[data-testid=chapter-progress]')?.style.width,
    ].join(),
  );

/** Turns, and waits until the footer says so. */
export async function turn(page, key = 'ArrowRight') {
  const before = await footer(page);
  await page.keyboard.press(key);
  await until(async () => (await footer(page)) !== before);
}

export async function turnTo(page, number, beforeEach = async () => {}) {
  while ((await pagesShown(page)).first < number) {
    await beforeEach();
    await turn(page);
  }
}

/** Waits until no sheet is open, so that keys reach the reader. */
export const sheetsClosed = (page) => page.getByRole('dialog').waitFor({ state: 'detached' });

export async function goToPage(page, number) {
  await page.keyboard.press('c');
  await page.getByRole('textbox', { name: 'Go to page' }).fill(String(number));
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await sheetsClosed(page);
  await until(() => pagesShown(page).then(({ first, last }) => first <= number && number <= last));
}

/** Drags the mouse over some words of the page in view. */
export async function select(page, words, format = 'epub') {
  const holder = textOf(page, format).getByText(words).first();
  await holder.waitFor();
  const box = await holder.boundingBox();
  const { left, right, y } = await holder.evaluate((element, wanted) => {
    const range = document.createRange();
    // The page may have soft hyphens between any two letters.
    const { index: start, 0: found } = new RegExp([...wanted].join('\u00ad?')).exec(element.firstChild.data);
    range.setStart(element.firstChild, start);
    range.setEnd(element.firstChild, start + found.length);
    const [own, rect] = [element.getBoundingClientRect(), range.getBoundingClientRect()];
    return {
      left: rect.left - own.left,
      right: rect.right - own.left,
      y: rect.top - own.top + rect.height / 2,
    };
  }, words);
  await page.mouse.move(box.x + left + 1, box.y + y);
  await page.mouse.down();
  await page.mouse.move(box.x + right - 1, box.y + y, { steps: 3 });
  await page.mouse.up();
}

export async function leaveBook(page) {
  await sheetsClosed(page);
  await page.getByRole('button', { name: 'Show controls' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Highlights some words and writes a note on them. */
export async function annotate(page, words, note, format = 'epub') {
  await select(page, words, format);
  await page.getByRole('button', { name: 'Note', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
}
