import escapeHtml from 'escape-html';

import { LIGHT_PALETTE, type Palette } from './palette';
import { type Diagram, getPathAttributes, type Shape } from './shapes';

function renderElement(name: string, attributes: object, content = ''): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(
      ([key, value]) =>
        ` ${key.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}="${escapeHtml(String(value))}"`,
    )
    .join('');
  return `<${name}${attributeText}>${content}</${name}>`;
}

function renderShapes(shapes: readonly Shape[], palette: Palette): string {
  return shapes
    .map((shape) => {
      if (shape.kind === 'path') return renderElement('path', getPathAttributes(shape, palette));
      if (shape.kind === 'group')
        return renderElement('g', { transform: shape.transform }, renderShapes(shape.children, palette));
      const { x, y, fontSize, anchor, fill, isBold } = shape;
      const attributes = { x, y, fontSize, textAnchor: anchor, fill: palette[fill], fontWeight: isBold ? 600 : 400 };
      return renderElement('text', attributes, escapeHtml(shape.text));
    })
    .join('');
}

/** Returns an `<svg>` element that fills its container's width and inherits its font. All text is escaped. */
export function renderSvgMarkup({ width, height, label, shapes }: Diagram, palette: Palette = LIGHT_PALETTE): string {
  return `<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${escapeHtml(label)}">${renderShapes(shapes, palette)}</svg>`;
}
