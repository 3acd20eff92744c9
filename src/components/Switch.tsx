import { Switch as HeroSwitch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { guardPress } from '@/feedback/doubleTap';
import { useColor } from '@/hooks/useColor';

/** Extends the 24-point switch to a 44-point touch target. */
const HIT_SLOP = 10;

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps): ReactNode {
  // The default track has too little contrast on a card while the switch is off.
  const offColor = useColor('muted');
  const onColor = useColor('accent');

  return (
    <HeroSwitch
      aria-label={accessibilityLabel}
      hitSlop={HIT_SLOP}
      animation={{ backgroundColor: { value: [offColor, onColor] } }}
      isSelected={isOn}
      onPress={guardPress(() => onChange(!isOn))}
    />
  );
}
