import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

export async function axeFindings(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as any).axe.run({ rules: { 'target-size': { enabled: true } } }),
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

/** Controls under 48 points either way. On a narrow phone, a calendar's day can have only a seventh of the width. */
export function smallTargets(page: Page): Promise<string[]> {
  const controls = 'button:enabled, input, select, textarea, [role=tab], [role=radio], [role=checkbox]';
  return page.locator(controls).evaluateAll((elements) =>
    elements
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        const { width, height } = element.getBoundingClientRect();
        return height < 47.9 || width < Math.min(48, innerWidth / 7) - 0.1;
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
  const resize = (factor: number) =>
    page.locator('[dir=auto], input, textarea, select').evaluateAll((elements, by) => {
      for (const element of elements as HTMLElement[]) {
        if (element.closest('[aria-hidden=true]')) continue;
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `${parseFloat(fontSize) * by}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
      }
    }, factor);
  await resize(2);
  const result = await look();
  await resize(0.5);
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
