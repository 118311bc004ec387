import { type Diagram, drawCircle, drawPath, type PathStyle, type Shape } from '../../diagram/shapes';
import { renderSvgMarkup } from '../../diagram/svgMarkup';
import type { AlignmentStatus } from '../../domain';
import { html, type HtmlValue, type Markup, trustMarkup } from '../html';
import type { ReportRow, ReportSection, ReportTable } from '../reportSection';
import type { StatusDescription } from '../verdict';

const MAX_NARROW_COLUMN_COUNT = 4;
/** Characters that fit on two lines in half the page. */
const MAX_NARROW_VALUE_LENGTH = 52;

const GLYPH: PathStyle = { stroke: 'surface', strokeWidth: 2.8 };

/** Each status has its own outline, so that it can be told apart in greyscale. */
const STATUS_SHAPES: Record<AlignmentStatus, readonly Shape[]> = {
  ok: [drawCircle(12, 12, 11, { fill: 'ok' }), drawPath('M6.5 12.5l3.8 3.8 7.2-8', GLYPH)],
  warn: [
    drawPath('M12 2L23 21.5H1Z', { fill: 'warn', stroke: 'warn', strokeWidth: 2 }),
    drawPath('M12 8v7M12 17v2.6', GLYPH),
  ],
  fail: [
    drawPath('M7.4 1h9.2L23 7.4v9.2L16.6 23H7.4L1 16.6V7.4Z', { fill: 'fail' }),
    drawPath('M7.5 7.5l9 9m0-9l-9 9', GLYPH),
  ],
  inconclusive: [
    drawCircle(12, 12, 10, { stroke: 'inconclusive', strokeWidth: 2 }),
    drawPath('M9 9.6a3 3 0 1 1 4.4 2.6Q12 13 12 14.4M12 16v2.2', { stroke: 'inconclusive', strokeWidth: 2.2 }),
  ],
};

export function renderDiagram(diagram: Diagram): Markup {
  return trustMarkup(renderSvgMarkup(diagram));
}

/** A status as colour, icon and word. */
export function renderStatus({ tone, label }: StatusDescription): Markup {
  const icon = renderDiagram({ width: 24, height: 24, label: '', shapes: STATUS_SHAPES[tone] });
  return html`<span class="status ${tone}">${icon}${label}</span>`;
}

/** A titled block that stays on one page. */
export function renderBlock(title: string, content: HtmlValue): Markup {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Lays `columns` out side by side, on one page. */
export function renderColumns(columns: readonly HtmlValue[]): Markup {
  return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}

/** The first cell of each of `rows` is its heading. */
export function renderTable(
  className: string,
  columns: readonly HtmlValue[],
  rows: readonly (readonly HtmlValue[])[],
): Markup {
  const renderRow = ([heading, ...cells]: readonly HtmlValue[]): Markup =>
    html`<tr>
      <th>${heading}</th>
      ${cells.map((cell) => html`<td>${cell}</td>`)}
    </tr>`;
  return html`<table class="${className}">
    <thead>
      <tr>
        ${columns.map((column) => html`<th>${column}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

export function renderRows(rows: readonly ReportRow[] = []): HtmlValue {
  const renderRow = ({ label, value }: ReportRow): Markup =>
    html`<tr>
      <th>${label}</th>
      <td>${value}</td>
    </tr>`;
  return (
    rows.length > 0 &&
    html`<table class="rows">
      ${rows.map(renderRow)}
    </table>`
  );
}

export function renderFootnote(sentences: readonly (string | false | null)[] = []): HtmlValue {
  const text = sentences.filter(Boolean).join(' ');
  return text && html`<p class="footnote">${text}</p>`;
}

function renderDataTable(table: ReportTable | undefined): HtmlValue {
  return table && renderTable('data', table.columns, table.rows);
}

export function renderStackedSection({ title, table, rows, notes }: ReportSection): Markup {
  return renderBlock(title, [renderRows(rows), renderDataTable(table), renderFootnote(notes)]);
}

/** Uses the width of the page: a narrow table goes beside the rows, and short rows fill two columns. */
export function renderWideSection(section: ReportSection): Markup {
  const { title, table, rows = [], notes } = section;
  if (table && table.columns.length <= MAX_NARROW_COLUMN_COUNT) {
    return renderBlock(title, renderColumns([renderRows(rows), [renderDataTable(table), renderFootnote(notes)]]));
  }
  if (table || rows.length < 2 || rows.some(({ value }) => value.length > MAX_NARROW_VALUE_LENGTH))
    return renderStackedSection(section);
  const splitIndex = Math.ceil(rows.length / 2);
  const columns = renderColumns([renderRows(rows.slice(0, splitIndex)), renderRows(rows.slice(splitIndex))]);
  return renderBlock(title, [columns, renderFootnote(notes)]);
}
