import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getNameTone } from '@/components/ui/Avatar';
import { usePalette } from '@/context/theme';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 200;
const WINDOW = { width: 24, height: 18, columnStep: 32, rowStep: 28 };
const FACADE_MARGIN = 15;
const FACADE_TOP = 58;
const FLOORS = [0, 1, 2, 3];

/** A drawn building for a centre without photos. Its sign and width follow from the name. */
export function CentreIllustration({ name }: { name: string }) {
  const palette = usePalette();
  const skyId = useId();
  const tone = getNameTone(name);
  const columns = Array.from({ length: 4 + (name.length % 2) }, (_, index) => index);
  const facadeWidth = (columns.length - 1) * WINDOW.columnStep + WINDOW.width + 2 * FACADE_MARGIN;
  const facadeLeft = (SCENE_WIDTH - facadeWidth) / 2;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: palette.background }]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={palette.water} stopOpacity={0.45} />
            <Stop offset={1} stopColor={palette.water} stopOpacity={0.12} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${skyId})`} />
      </Svg>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <G fill={palette.border}>
          <Rect x={facadeLeft - 66} y={100} width={80} height={110} rx={3} />
          <Rect x={facadeLeft + facadeWidth - 14} y={114} width={72} height={96} rx={3} />
        </G>
        <Rect
          x={facadeLeft}
          y={FACADE_TOP}
          width={facadeWidth}
          height={SCENE_HEIGHT}
          rx={7}
          fill={palette.raised}
        />
        <G fill={palette[tone]}>
          <Rect x={SCENE_WIDTH / 2 - 25} y={FACADE_TOP + 10} width={50} height={16} rx={5} />
        </G>
        <G fill={palette.raised}>
          <Rect x={SCENE_WIDTH / 2 - 5} y={FACADE_TOP + 16.5} width={10} height={3} rx={1} />
          <Rect x={SCENE_WIDTH / 2 - 1.5} y={FACADE_TOP + 13} width={3} height={10} rx={1} />
        </G>
        <G fill={palette.water} fillOpacity={0.42}>
          {FLOORS.flatMap((floor) =>
            columns.map((column) => (
              <Rect
                key={`${floor}-${column}`}
                x={facadeLeft + FACADE_MARGIN + column * WINDOW.columnStep}
                y={FACADE_TOP + 37 + floor * WINDOW.rowStep}
                width={WINDOW.width}
                height={WINDOW.height}
                rx={4}
              />
            )),
          )}
        </G>
        <G fill={palette.foliage}>
          <Circle cx={48} cy={176} r={30} />
          <Circle cx={352} cy={182} r={26} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
