import { LIGHT_PALETTE as colors } from '../../diagram/palette';
import { alignmentStatusSchema } from '../../domain';
import { commonText } from '../../i18n/common';
import { pdfText } from '../../i18n/reportPdf';

/** The printing web view cannot load the app's bundled typeface. */
const FONT_FAMILY = `-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif`;

const STATUS_RULES = alignmentStatusSchema.options.map(
  (status) => `
.status.${status} { color: ${colors[status]} }
.verdict.${status} { border-color: ${colors[status]} }
.verdict.${status} .as-left { background: ${colors[`${status}Soft`]} }`,
);

// No rule depends on the page height: iOS prints about 7% larger than Android, and Letter is shorter than A4.
const BASE_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none }
body { font: 9pt/1.3 ${FONT_FAMILY}; font-variant: tabular-nums no-common-ligatures; color: ${colors.text};
  overflow-wrap: anywhere; padding: 0 1pt }
svg { display: block }
b { font-weight: 600 }
.muted, dt, h3, .footnote, .subject { color: ${colors.textMuted} }

header { display: flex; align-items: center; gap: 10pt; padding-bottom: 7pt; border-bottom: 1.5pt solid ${colors.text} }
header img { flex: none; max-width: 130pt; max-height: 32pt }
.wordmark { flex: none; display: flex; align-items: center; gap: 6pt; font-size: 15pt; font-weight: 600 }
.wordmark svg { width: 22pt; height: 22pt }
.company { flex: 1; font-size: 11pt; font-weight: 600; text-align: right }
.subject { display: flex; justify-content: space-between; margin-top: 9pt }
h1 { font-size: 18pt; line-height: 1.2; font-weight: 600 }
dl { display: flex; flex-wrap: wrap; gap: 3pt 20pt; margin-top: 5pt }
dt, h3, .footnote { font-size: 8pt }

.verdict { display: flex; margin-top: 10pt; border: 1.25pt solid; border-radius: 4pt; overflow: hidden; break-inside: avoid }
.verdict > div { padding: 7pt 11pt 8pt }
.as-left { flex: 1 }
.as-left .status { font-size: 17pt; white-space: normal }
.as-found { flex: none; border-left: 0.75pt solid ${colors.border} }
.as-found .status { font-size: 11pt; line-height: 22pt }
.status { font-weight: 600; white-space: nowrap }
.status svg { display: inline-block; width: 1.05em; height: 1.05em; margin-right: 0.3em; vertical-align: -0.17em }
${STATUS_RULES.join('')}

section { padding-top: 13pt }
section, .columns, tr { break-inside: avoid }
.breakable section { break-inside: auto }
h2 { padding-bottom: 3pt; border-bottom: 0.75pt solid ${colors.text}; font-size: 11pt; font-weight: 600; break-after: avoid }
.columns { display: flex; gap: 18pt }
.columns > div { flex: 1; min-width: 0 }
.footnote { margin-top: 4pt }

table { width: 100%; border-collapse: collapse; overflow-wrap: break-word }
th, td { padding: 2.5pt 0 2.5pt 8pt; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: baseline }
th { font-weight: 400 }
th:first-child { padding-left: 0 }
thead th, figcaption { font-weight: 600 }
thead th { vertical-align: bottom }
.comparison { table-layout: fixed }
.comparison thead th:nth-last-child(-n + 2) { width: 32% }
.number { font-size: 11pt; line-height: 1.1 }
.grade { display: flex; flex-wrap: wrap }
.grade > :first-child { min-width: 52pt }
.rows th { width: 120pt; color: ${colors.textMuted} }
.user-text th { width: 60pt }
.user-text td { overflow-wrap: anywhere }
.rows + .data { margin-top: 5pt }

figcaption { padding: 4pt 0 2pt }
figure svg { width: 225pt; max-width: 100% }
.notes { padding-top: 5pt; font: inherit; font-size: 9.5pt; white-space: pre-wrap }
.picture { display: block; max-width: 100%; max-height: 190pt; margin-top: 6pt }
.signature { height: 76pt; margin-bottom: 4pt; padding-top: 8pt; border-bottom: 0.5pt solid ${colors.borderStrong} }
.signature svg { width: 192pt; height: 64pt }`;

const WATERMARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="500" height="560"><text x="250" y="500"
 transform="rotate(-12 250 460)" font-family="Arial, sans-serif" font-size="110" font-weight="700" text-anchor="middle"
 fill="${colors.background}">${commonText.demo}</text></svg>`;

// WebKit repeats neither fixed elements nor page margin boxes. Instead, every heading is marked, and a
// section tall enough to fill a page without a heading reaches the text of its tiled background.
const DEMO_RULES = `
section { background: url("data:image/svg+xml,${encodeURIComponent(WATERMARK_SVG)}") top / 500pt 560pt repeat-y }
h2::after { content: '${commonText.demo}'; float: right; font-size: 8pt; line-height: 14pt; color: ${colors.accent} }
.demo { margin-bottom: 7pt; padding: 3pt 8pt; border: 1pt solid ${colors.accent}; background: ${colors.accentSoft} }
.demo b { margin-right: 5pt; color: ${colors.accent} }`;

interface StyleSheetOptions {
  /** Embedded unescaped, so it must hold no user text. */
  footerText: string;
  isDemo: boolean;
}

export function buildStyleSheet({ footerText, isDemo }: StyleSheetOptions): string {
  const footerFont = `font: 7.5pt ${FONT_FAMILY}; color: ${colors.textMuted}`;
  // Chromium 131 and later prints margin boxes. Other engines omit the footer, which repeats the first page's heading.
  const pageRule = `
@page {
  @bottom-left { content: '${footerText}'; ${footerFont} }
  @bottom-right { content: '${pdfText.page} ' counter(page) ' ${pdfText.pageOf} ' counter(pages); ${footerFont} }
}`;
  return BASE_RULES + (isDemo ? DEMO_RULES : '') + pageRule;
}
