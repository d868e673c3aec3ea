/** Only `html` makes one, so nothing that a person typed can pass for it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Html = Markup;

type Part = Html | string | number | false | null | undefined | readonly Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.toString();
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every value stays text, between tags or in a quoted attribute. Templates and lists nest. */
export function html(markup: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(markup.map((piece, index) => piece + sourceOf(parts[index])).join(''));
}
