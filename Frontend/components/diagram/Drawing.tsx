import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Path, Svg, Text as SvgText } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import type { Palette } from '../../services/diagram/palette';
import { type Diagram, getPathAttributes, type Shape } from '../../services/diagram/shapes';
import { useTheme } from '../ui/theme';
import { fontFamilies } from '../ui/tokens';

// Constant shapes keep their identity, so a live diagram re-renders only what moves.
const ShapeView = memo(
  function ShapeElement({ shape, palette }: { shape: Shape; palette: Palette }): ReactElement {
    switch (shape.kind) {
      case 'path':
        return <Path {...getPathAttributes(shape, palette)} />;
      case 'group':
        return <G transform={shape.transform}>{renderShapes(shape.children, palette)}</G>;
      case 'text':
        return (
          <SvgText
            x={shape.x}
            y={shape.y}
            fill={palette[shape.fill]}
            fontSize={shape.fontSize}
            fontFamily={shape.isBold ? fontFamilies.semibold : fontFamilies.regular}
            textAnchor={shape.anchor}
          >
            {shape.text}
          </SvgText>
        );
    }
  },
  (previous, next) => previous.palette === next.palette && shallow(previous.shape, next.shape),
);

function renderShapes(shapes: readonly Shape[], palette: Palette): ReactElement[] {
  return shapes.map((shape, index) => <ShapeView key={index} shape={shape} palette={palette} />);
}

interface DrawingProps {
  diagram: Diagram;
  maxHeight?: number;
  /** Defaults to the theme's colours. */
  palette?: Palette;
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });

/** Renders `diagram` as wide as its parent and `maxHeight` allow. */
export function Drawing({ diagram, maxHeight, palette }: DrawingProps): ReactElement {
  const { colors } = useTheme();
  const aspectRatio = diagram.width / diagram.height;
  return (
    <View
      accessible
      role="img"
      aria-label={diagram.label}
      style={[styles.frame, { maxWidth: maxHeight && maxHeight * aspectRatio }]}
    >
      <View style={{ aspectRatio }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${diagram.width} ${diagram.height}`}>
          {renderShapes(diagram.shapes, palette ?? colors)}
        </Svg>
      </View>
    </View>
  );
}
