import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';
import type { WeedingMethod } from '@/lib/sessions/method';
import { getNameKey } from '@/lib/sessions/names';
import { METHOD_STYLES } from './method/methodStyles';

// The drawing is 240×100. A square thumbnail shows x from 70 to 170.
const HILLS = [
  { back: 'M0 78Q120 50 240 74V100H0z', front: 'M0 96Q130 70 240 92V100H0z' },
  { back: 'M0 60Q90 60 240 78V100H0z', front: 'M0 94Q150 76 240 80V100H0z' },
  { back: 'M0 80Q150 58 240 60V100H0z', front: 'M0 78Q80 76 240 96V100H0z' },
] as const;

/** Each seedling is its x, its scale, and 1 or -1 for the side of its larger leaf. */
// prettier-ignore
const PLANTINGS = [
  [[88, 0.7, 1], [120, 1.15, 1], [152, 0.65, 1]],
  [[102, 1.15, -1], [142, 0.8, 1]],
  [[90, 1, 1], [124, 0.6, -1], [151, 0.85, -1]],
  [[58, 0.5, -1], [118, 1.3, 1], [182, 0.55, 1]],
  [[86, 0.55, 1], [113, 0.8, 1], [147, 1.1, 1]],
  [[96, 0.7, -1], [136, 1.2, -1], [184, 0.6, 1]],
  [[52, 0.6, 1], [87, 0.8, -1], [120, 0.85, 1], [154, 0.75, -1], [188, 0.55, 1]],
] as const;

const ROOT_Y = 77;
/** A taller parent gets more sky, which keeps the seedlings clear of a header's buttons. */
const MAX_DRAWING_HEIGHT_POINTS = 168;
const SKY_TOP_OPACITY = 0.28;
const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

interface SeedlingIllustrationProps {
  method: WeedingMethod;
  /** Selects the arrangement, so that a plot always has the same one. */
  plot: string;
}

/** Fills its parent with seedlings in the method's colour. */
export function SeedlingIllustration({ method, plot }: SeedlingIllustrationProps): ReactNode {
  const color = useColor(METHOD_STYLES[method].color);
  const skyGradientId = useId();
  const hash = hashText(getNameKey(plot));
  const hills = HILLS[hash % HILLS.length] ?? HILLS[0];
  const seedlings = PLANTINGS[hash % PLANTINGS.length] ?? PLANTINGS[0];

  return (
    <>
      <View className="flex-1" style={{ backgroundColor: color, opacity: SKY_TOP_OPACITY }} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 240 100"
        preserveAspectRatio="xMidYMax slice"
        fill={color}
        style={{ maxHeight: MAX_DRAWING_HEIGHT_POINTS }}
      >
        <Defs>
          {/* The deeper top gives contrast to a header's buttons. */}
          <LinearGradient id={skyGradientId} x1={0} x2={0} y1={0} y2={1}>
            <Stop offset={0.1} stopColor={color} stopOpacity={SKY_TOP_OPACITY} />
            <Stop offset={0.8} stopColor={color} stopOpacity={0.07} />
          </LinearGradient>
        </Defs>
        <Rect width={240} height={100} fill={`url(#${skyGradientId})`} />
        <Path d={hills.back} opacity={0.18} />
        <Path d={hills.front} opacity={0.22} />
        {seedlings.map(([x, scale, direction]) => (
          <G key={x} transform={`translate(${x} ${ROOT_Y}) scale(${scale * direction} ${scale})`}>
            <Path d="M0-17C-10-16-16-21-17-31c10-1 17 5 17 14z" opacity={0.6} />
            <Path d="M0-22C-1-34 6-42 18-42c1 13-6 21-18 20z" />
            <Path d="M0-1V-23" stroke={color} strokeWidth={3} strokeLinecap="round" />
          </G>
        ))}
      </Svg>
    </>
  );
}
