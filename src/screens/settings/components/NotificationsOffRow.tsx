import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';

interface NotificationsOffRowProps {
  /** iOS has no notification setting for an app until its prompt has been answered. */
  canPrompt: boolean;
  onPrompt: () => void;
}

export function NotificationsOffRow({ canPrompt, onPrompt }: NotificationsOffRowProps): ReactNode {
  const openAppSettings = useAppSettingsLink();

  return (
    <Row
      glyph={BellOff}
      tone="warning"
      title="Notifications are off"
      description="Tilth can't remind you until you allow them."
    >
      {canPrompt ? (
        <Chip isAccented label="Allow notifications" onPress={onPrompt} />
      ) : (
        <Chip
          isAccented
          label="Open Settings"
          aria-label="Open Settings for notifications"
          onPress={openAppSettings}
        />
      )}
    </Row>
  );
}
