import { fontFamilies, lightTheme } from '../../Frontend/components/ui/tokens';
import { computeLabelOrigin } from '../../Frontend/services/guide/camera';
import type { SceneLabel, SceneState } from '../../Frontend/services/guide/timeline';
import { VIDEO_SIZE } from '../../Frontend/services/guide/videos';
import { commonText } from '../../Frontend/services/i18n/common';

const { colors } = lightTheme;

/** The caption band is at the top, where a player's controls do not cover it. */
export const BAND_HEIGHT = 160;
export const SCENE_SIZE = { width: VIDEO_SIZE.width, height: VIDEO_SIZE.height - BAND_HEIGHT };
const MARGIN = 44;
/** 15 dp when the video is 360 dp wide. */
const CAPTION_FONT_SIZE = 54;
const CAPTION_LINE_HEIGHT = 64;
const LABEL_FONT_SIZE = 44;
const LABEL_HEADING_FONT_SIZE = 38;

type Context = CanvasRenderingContext2D;

function setFont(context: Context, fontSize: number, color: string, align: CanvasTextAlign): void {
  context.font = `${fontSize}px ${fontFamilies.semibold}`;
  context.fillStyle = color;
  context.textAlign = align;
  context.textBaseline = 'middle';
}

function drawBand(context: Context): void {
  context.fillStyle = colors.header;
  context.fillRect(0, 0, VIDEO_SIZE.width, BAND_HEIGHT);
}

/** One line if it fits; otherwise two, split after a sentence or else as evenly as possible. */
function wrapCaption(context: Context, caption: string): string[] {
  const measureLines = (lines: string[]): number => Math.max(...lines.map((line) => context.measureText(line).width));
  const words = caption.split(' ');
  const splits = words
    .map((_, index) => [words.slice(0, index).join(' '), words.slice(index).join(' ')])
    .sort((first, second) => measureLines(first) - measureLines(second));
  const candidates = [[caption], ...splits.filter(([firstLine]) => firstLine?.endsWith('.')), ...splits];
  const lines = candidates.find((candidate) => measureLines(candidate) <= VIDEO_SIZE.width - 2 * MARGIN);
  if (!lines) throw new Error(`Caption exceeds two lines at ${CAPTION_FONT_SIZE} px: "${caption}"`);
  return lines;
}

export function drawCaption(context: Context, caption: string): void {
  drawBand(context);
  setFont(context, CAPTION_FONT_SIZE, colors.onHeader, 'center');
  wrapCaption(context, caption).forEach((line, index, lines) => {
    const offset = (index - (lines.length - 1) / 2) * CAPTION_LINE_HEIGHT;
    context.fillText(line, VIDEO_SIZE.width / 2, BAND_HEIGHT / 2 + offset + 2);
  });
}

export function drawTitle(context: Context, title: string, summary: string): void {
  drawBand(context);
  setFont(context, 68, colors.onHeader, 'left');
  context.fillText(title, MARGIN, 56);
  setFont(context, LABEL_FONT_SIZE, colors.onHeaderMuted, 'left');
  context.fillText(summary, MARGIN, 120);
  setFont(context, LABEL_FONT_SIZE, colors.onHeaderAccent, 'right');
  context.fillText(commonText.appName, VIDEO_SIZE.width - MARGIN, BAND_HEIGHT / 2);
}

export function drawLabel(
  context: Context,
  { text, heading, position, isAccent }: SceneLabel,
  scene: SceneState,
): void {
  setFont(context, LABEL_FONT_SIZE, isAccent ? colors.accent : colors.header, 'center');
  const headingHeight = heading ? LABEL_HEADING_FONT_SIZE + 4 : 0;
  const width = Math.max(context.measureText(text).width, context.measureText(heading ?? '').width) + 36;
  const height = LABEL_FONT_SIZE + 20 + headingHeight;
  const { left, top } = computeLabelOrigin(position, { width, height }, scene.view, SCENE_SIZE);
  context.beginPath();
  context.roundRect(left, BAND_HEIGHT + top, width, height, 14);
  context.fill();
  context.lineWidth = 3;
  context.strokeStyle = colors.onAccent;
  context.stroke();
  setFont(context, LABEL_FONT_SIZE, colors.onAccent, 'center');
  context.fillText(text, left + width / 2, BAND_HEIGHT + top + (height + headingHeight) / 2 + 2);
  setFont(context, LABEL_HEADING_FONT_SIZE, colors.accentSoft, 'center');
  context.fillText(heading ?? '', left + width / 2, BAND_HEIGHT + top + 30);
}
