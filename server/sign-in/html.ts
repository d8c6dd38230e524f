export interface Markup {
  markup: string;
}

function render(value: Markup | string | undefined): string {
  if (typeof value === 'object') return value.markup;
  return (value ?? '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every plain string stays text. */
export function html(
  parts: TemplateStringsArray,
  ...values: (Markup | string | undefined)[]
): Markup {
  return { markup: String.raw({ raw: parts }, ...values.map(render)) };
}
