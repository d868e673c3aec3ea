import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export async function axeFindings(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as any).axe.run({ rules: { 'target-size': { enabled: true } } }),
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Controls under 48 points either way, or 44 across on a phone too narrow for seven such days in a row. */
export function smallTargets(page: Page): Promise<string[]> {
  const controls = 'button:enabled, input, select, textarea, [role=tab], [role=radio], [role=checkbox]';
  return page.locator(controls).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        return height < 47.9 || width < (innerWidth < 360 ? 44 : 47.9);
      })
      .map((element) => element.ariaLabel ?? element.textContent ?? ''),
  );
}

/** Words that stick out of the screen or of a box that hides them. Scrolling and a shortened preview are fine. */
export function clippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const clipped = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const owner = texts.currentNode.parentElement!;
      const { webkitLineClamp, textOverflow } = getComputedStyle(owner);
      if (!owner.checkVisibility() || webkitLineClamp !== 'none' || textOverflow === 'ellipsis') continue;
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      const words = range.getBoundingClientRect();
      const lines = owner.getBoundingClientRect();
      let [sideways, upright] = [words.width > 0, words.width > 0];
      for (let box = owner.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        const edge = box.getBoundingClientRect();
        sideways &&= overflowX !== 'auto';
        upright &&= overflowY !== 'auto';
        const cutAtSide =
          overflowX === 'hidden' && (words.left < edge.left - 1 || words.right > edge.right + 1);
        const cutAtEnd =
          overflowY === 'hidden' && (lines.top < edge.top - 1 || lines.bottom > edge.bottom + 1);
        if ((sideways && cutAtSide) || (upright && cutAtEnd)) clipped.push(owner.textContent!);
      }
    }
    return clipped;
  });
}

/** Doubles all text but pictures' own, as a phone's largest font setting does, while `look` runs. */
export async function withDoubledText<Result>(page: Page, look: () => Promise<Result>): Promise<Result> {
  const undo = await page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea, select')]
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { style: element.style, fontSize, lineHeight };
      });
    function scale(factor: number) {
      for (const { style, fontSize, lineHeight } of texts) {
        style.fontSize = `${parseFloat(fontSize) * factor}px`;
        style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    }
    scale(2);
    return () => scale(1);
  });
  const result = await look();
  await undo.evaluate((restore) => restore());
  return result;
}

/** Waits for spinners and sliding messages to end. */
export async function atRest(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  let before = '';
  await expect
    .poll(async () => {
      const last = before;
      before = await page.evaluate(() => document.fonts.ready.then(() => document.body.innerHTML));
      return before === last;
    })
    .toBe(true);
}
