import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only `html` and `trustMarkup` create it. */
export interface Markup {
  readonly source: string;
}

/** `false`, `null` and `undefined` render nothing, which allows `${condition && html`…`}`. */
export type HtmlValue = Markup | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'source' in value ? value.source : value.map(renderValue).join('');
}

/** Template tag that escapes every interpolated string. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { source: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

/** Embeds `source` unescaped. It must hold no unescaped user text. */
export function trustMarkup(source: string): Markup {
  return { source };
}

interface HtmlDocument {
  title: string;
  /** CSS, embedded unescaped. `PdfRenderer` supplies the page size and margins. */
  styleSheet: string;
  body: Markup;
}

/** Returns a self-contained document for `PdfRenderer`. */
export function renderHtmlDocument({ title, styleSheet, body }: HtmlDocument): string {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${trustMarkup(`<style>${styleSheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
