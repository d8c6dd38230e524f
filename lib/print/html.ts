/** Markup that is safe to put in a page. */
export interface Html {
  readonly source: string;
}

type Content = Html | string | number | false | null | undefined | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toSource(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (sign) => ENTITIES[sign] ?? sign);
  }
  return 'source' in content ? content.source : content.map(toSource).join('');
}

/** Strings stay text, nested templates stay markup, lists are joined and `false` prints nothing. */
export function html(markup: TemplateStringsArray, ...contents: Content[]): Html {
  return { source: markup.map((piece, index) => piece + toSource(contents[index])).join('') };
}
