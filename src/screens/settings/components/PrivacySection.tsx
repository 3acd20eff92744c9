import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useAppSettingsLink } from '@/hooks/useAppSettingsLink';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import type { TrackingStatus } from '@/lib/settings';
import { selectSettings } from '@/store/settings/settings.slice';
import { TrackingSwitch } from './TrackingSwitch';

const STATUS_LABELS: Record<TrackingStatus, string> = {
  unknown: 'Not chosen yet',
  granted: 'Allowed',
  denied: 'Not allowed',
  restricted: 'Restricted on this phone',
};

const PRIVACY_NOTE =
  "Your records, notes and photos stay on this device, and are left out of your phone's cloud backup. To move them to a new phone, use Tilth's own backup file.";

export function PrivacySection(): ReactNode {
  const { hasSystemPrompt } = useServices().trackingConsent;
  const { status: appliedStatus } = useAdConsent();
  const { trackingStatus: storedStatus } = useAppSelector(selectSettings);
  // The row shows what the next launch will read: the system's answer, or else the stored one.
  const status = hasSystemPrompt ? appliedStatus : storedStatus;
  const openAppSettings = useAppSettingsLink();
  const hasSystemSetting = hasSystemPrompt && (status === 'granted' || status === 'denied');

  return (
    <RowGroup title="Privacy" footnote={PRIVACY_NOTE}>
      <Row glyph={ShieldCheck} title="Ad tracking" description={STATUS_LABELS[status]}>
        {hasSystemSetting && <Chip label="Open Settings" onPress={openAppSettings} />}
        {!hasSystemPrompt && <TrackingSwitch isSelected={status === 'granted'} />}
      </Row>
    </RowGroup>
  );
}
