import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { GlyphProps } from '../Icon';

/** Matches the grid and stroke of Lucide, which has no hoe or mower. */
function GlyphSvg({ color, size, children }: PropsWithChildren<GlyphProps>): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </Svg>
  );
}

export function Hoe(props: GlyphProps): ReactNode {
  return (
    <GlyphSvg {...props}>
      <Path d="M21.5 3.5 10.5 11a2.5 2.5 0 0 0-1.1 2.1V15M5 15h9l1.5 6h-12z" />
    </GlyphSvg>
  );
}

export function Mower(props: GlyphProps): ReactNode {
  return (
    <GlyphSvg {...props}>
      <Path d="M2 4h2l3.2 11M7 13h11a3 3 0 0 1 3 3v1M11 13v-3h5v3M10 18.5h7" />
      <Circle cx={7.5} cy={18} r={2.5} />
      <Circle cx={19} cy={18.5} r={2} />
    </GlyphSvg>
  );
}
