import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import type { DayPeriod } from '../../domain/calendar';
import { useColors } from '../../theme/useColors';

interface LandscapeProps {
  dayPeriod: DayPeriod;
}

// Coordinates refer to a 390 × 240 canvas at the bottom of the scene.
const CANVAS = { width: 390, height: 240 };
const FAR_HILL_PATH =
  'M0 142 C40 120 90 122 140 142 C200 166 300 162 390 126 V240 H0Z';
const NEAR_HILL_PATH = 'M0 168 C110 152 270 150 390 164 V240 H0Z';
const CLOUD_PATH =
  'M11 32 A11 11 0 0 1 13 10 A17 17 0 0 1 44 10 A11 11 0 0 1 47 32Z';
const MOON_PATH = 'M196 54 A15 15 0 1 0 210 74 A12.5 12.5 0 0 1 196 54Z';
const SUN_Y = { morning: 150, day: null, evening: 158, night: null };
const STARS = [
  [24, 22],
  [52, 40],
  [160, 30],
  [174, 102],
  [226, 46],
  [344, 26],
  [372, 56],
] as const;

export function Landscape({ dayPeriod }: LandscapeProps) {
  const colors = useColors();
  const gradientId = useId();
  const sunY = SUN_Y[dayPeriod];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skies[dayPeriod].top} />
            <Stop offset="0.8" stopColor={colors.skies[dayPeriod].bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.canvas}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
        >
          {sunY !== null && (
            <>
              <Circle
                cx={195}
                cy={sunY}
                r={46}
                fill={colors.sun}
                opacity={0.35}
              />
              <Circle cx={195} cy={sunY} r={30} fill={colors.sun} />
            </>
          )}
          {dayPeriod === 'night' && (
            <>
              <Path d={MOON_PATH} fill={colors.moon} />
              {STARS.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.6} fill={colors.moon} />
              ))}
            </>
          )}
          <Path
            d={CLOUD_PATH}
            fill={colors.cloud}
            transform="translate(3 54)"
          />
          <Path
            d={CLOUD_PATH}
            fill={colors.cloud}
            transform="translate(334 90) scale(0.84)"
          />
          <Path d={FAR_HILL_PATH} fill={colors.farHill} />
          <Path d={NEAR_HILL_PATH} fill={colors.nearHill} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    aspectRatio: CANVAS.width / CANVAS.height,
  },
});
