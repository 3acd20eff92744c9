import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useColor } from '@/hooks/useColor';

/** Extends the 24-point switch to a 44-point touch target. */
const HIT_SLOP = 10;

export function TrackingSwitch({ isSelected }: { isSelected: boolean }): ReactNode {
  const { changeStatus } = useAdConsent();
  const { startAction: saveStatus } = useAsyncAction(changeStatus);
  // The default track has too little contrast on a card while the switch is off.
  const offColor = useColor('muted');
  const onColor = useColor('accent');

  return (
    <Switch
      aria-label="Allow ad tracking"
      hitSlop={HIT_SLOP}
      animation={{ backgroundColor: { value: [offColor, onColor] } }}
      isSelected={isSelected}
      onSelectedChange={(isAllowed) => saveStatus(isAllowed ? 'granted' : 'denied')}
    />
  );
}
