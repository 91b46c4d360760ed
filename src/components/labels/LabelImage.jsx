import { useImperativeHandle, useMemo, useRef } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { FIXED_COLORS } from '../../constants/colors';
import { CORNER } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { createLabelLayout } from '../../services/labels/createLabelLayout';
import { QrCode } from './QrCode';

function describeLabel({ value, lines }) {
  const names = lines.flatMap(({ title, location }) => [title, location]).filter(Boolean);
  return ['QR label', value, ...names].join(', ');
}

/**
 * Shows `label` at `width`. `ref.current.exportPng()` resolves to the same picture as PNG bytes.
 *
 * iOS exports an SVG only at the size of its view, and Android only once the view has been drawn.
 * So the visible view is laid out at the size of the PNG and scaled to `width` by a transform.
 */
export function LabelImage({ label, width, ref }) {
  const { colors, cardShadow } = useTheme();
  const svgRef = useRef(null);
  const layout = useMemo(() => createLabelLayout(label), [label]);
  const pixelSize = { width: layout.width, height: layout.height };
  const viewSize = {
    width: layout.width / PixelRatio.get(),
    height: layout.height / PixelRatio.get(),
  };
  const scale = width / viewSize.width;

  useImperativeHandle(ref, () => ({
    async exportPng() {
      // `toDataURL` takes points on iOS and pixels on Android.
      const size = Platform.select({ ios: viewSize, default: pixelSize });
      const base64 = await new Promise((resolve) => svgRef.current.toDataURL(resolve, size));
      if (!base64) throw new Error('toDataURL returned no image data');
      return Uint8Array.from(atob(base64.replace(/\s/g, '')), (byte) => byte.charCodeAt(0));
    },
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeLabel(label)}
      style={[styles.frame, { width, height: viewSize.height * scale, boxShadow: cardShadow }]}
    >
      <View style={[styles.canvas, viewSize, { transform: [{ scale }] }]}>
        <Svg
          ref={svgRef}
          width="100%"
          height="100%"
          viewBox={`0 0 ${layout.width} ${layout.height}`}
        >
          <Rect {...pixelSize} fill={FIXED_COLORS.white} />
          <G transform={`translate(${layout.code.offset} ${layout.code.offset})`}>
            <QrCode value={label.value} size={layout.code.size} />
          </G>
          {layout.textLines.map(({ text, baseline, style }) => (
            <Text
              key={baseline}
              x={layout.width / 2}
              y={baseline}
              textAnchor="middle"
              style={styles.text}
              fill={FIXED_COLORS.black}
              {...style}
            >
              {text}
            </Text>
          ))}
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER.card, overflow: 'hidden', backgroundColor: FIXED_COLORS.white },
  canvas: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
  text: { fontVariantLigatures: 'none' },
  outline: { borderRadius: CORNER.card, borderWidth: 1 },
});
