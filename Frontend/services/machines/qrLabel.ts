import { renderSVG } from 'uqr';

import { createBrandMark } from '../diagram/brandMark';
import { LIGHT_PALETTE } from '../diagram/palette';
import { renderSvgMarkup } from '../diagram/svgMarkup';
import type { Machine } from '../domain';
import { commonText } from '../i18n/common';
import { describeMachineIdentity } from '../i18n/machines';
import { qrText } from '../i18n/qr';
import { html, renderHtmlDocument, trustMarkup } from '../report/html';

/** The quiet zone that ISO/IEC 18004 requires, in modules. */
const QUIET_ZONE_MODULE_COUNT = 4;
/** One copy for each size. A label is 34 em wide. */
const LABEL_FONT_SIZES_PT = [13, 7.5];

const STYLE_SHEET = `
  body { margin: 0; color: ${LIGHT_PALETTE.text}; font: 10pt/1.25 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
  svg { display: block; width: 100%; height: auto; }
  .instruction { margin: 0 0 16pt; color: ${LIGHT_PALETTE.textMuted}; }
  .label { box-sizing: border-box; width: 34em; margin-bottom: 24pt; border: 0.75pt dashed ${LIGHT_PALETTE.borderStrong}; break-inside: avoid; }
  .content { display: flex; align-items: center; padding: 0.6em 1.2em 0.6em 0.6em; }
  .code { flex: none; width: 15em; }
  .text { flex: 1; min-width: 0; padding: 0.6em 0 0.6em 0.3em; overflow-wrap: anywhere; }
  .name { font-size: 1.6em; font-weight: 700; line-height: 1.15; }
  .identity { margin-top: 0.3em; font-size: 1.1em; }
  .value { margin-top: 0.7em; font: 700 1.3em/1.2 Menlo, 'Droid Sans Mono', monospace; }
  .value.long { font-size: 0.8em; font-weight: 400; }
  .brand { display: flex; align-items: center; margin-top: 0.9em; padding-top: 0.7em; border-top: 0.75pt solid ${LIGHT_PALETTE.border}; }
  .mark { width: 2.2em; margin-right: 0.5em; }
  .demo { margin-left: auto; padding: 0 0.4em; border: 1pt solid; font-weight: 700; }
`;
/** A longer value, such as a URL, is set in small type, and its denser code is printed in the large size only. */
const MAX_SHORT_VALUE_LENGTH = 40;

/** A page with the machine's label in two sizes. The value is also printed as text, for manual entry. */
export function renderQrLabelHtml(
  machine: Pick<Machine, 'name' | 'tag' | 'location' | 'demo'> & { qrValue: string },
): string {
  const { name, demo, qrValue } = machine;
  const isLongValue = qrValue.length > MAX_SHORT_VALUE_LENGTH;
  const fontSizesPt = isLongValue ? LABEL_FONT_SIZES_PT.slice(0, 1) : LABEL_FONT_SIZES_PT;
  // Level Q recovers a quarter of the code, for labels that get scratched and dirty.
  const code = renderSVG(qrValue, { ecc: 'Q', border: QUIET_ZONE_MODULE_COUNT });
  const content = html`<div class="content">
    <div class="code">${trustMarkup(code)}</div>
    <div class="text">
      <div class="name">${name}</div>
      <div class="identity">${describeMachineIdentity(machine)}</div>
      <div class="value ${isLongValue && 'long'}">${qrValue}</div>
      <div class="brand">
        <div class="mark">${trustMarkup(renderSvgMarkup(createBrandMark()))}</div>
        ${qrText.labelCaption} ${demo && html`<div class="demo">${commonText.demo}</div>`}
      </div>
    </div>
  </div>`;
  return renderHtmlDocument({
    title: `${qrText.labelTitle}: ${name}`,
    styleSheet: STYLE_SHEET,
    body: html`<p class="instruction">${qrText.labelInstruction}</p>
      ${fontSizesPt.map((sizePt) => html`<div class="label" style="font-size: ${sizePt}pt">${content}</div>`)}`,
  });
}
