import type { ReactNode } from 'react';
import { Switch } from '@/components/Switch';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function TrackingSwitch({ isSelected }: { isSelected: boolean }): ReactNode {
  const { changeStatus } = useAdConsent();
  const { startAction: saveStatus } = useAsyncAction(changeStatus);

  return (
    <Switch
      accessibilityLabel="Allow ad tracking"
      isOn={isSelected}
      onChange={(isAllowed) => saveStatus(isAllowed ? 'granted' : 'denied')}
    />
  );
}
