import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColor } from '@/hooks/useColor';

export function SproutIllustration({ size }: { size: number }): ReactNode {
  const plantColor = useColor('accent');
  const soilColor = useColor('method-hoeing');
  const sunColor = useColor('sun');

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={plantColor} opacity={0.12} />
        <Circle cx={36} cy={28} r={7} fill={sunColor} />
        <Path d="M60 68C46 70 36 62 35 47c15-1 25 7 25 21z" fill={plantColor} opacity={0.6} />
        <Path d="M60 60C58 43 68 32 86 32c1 18-9 29-26 28z" fill={plantColor} />
        <G fill="none" strokeLinecap="round" strokeWidth={4}>
          <Path d="M60 79V59" stroke={plantColor} />
          <Path d="M26 87q34-14 68 0" stroke={soilColor} />
          <Path d="M40 97q20-7 40 0" stroke={soilColor} opacity={0.5} />
        </G>
      </Svg>
    </View>
  );
}
