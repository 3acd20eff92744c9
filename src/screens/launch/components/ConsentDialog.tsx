import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { useAdConsent } from '@/hooks/useAdConsent';
import { useAsyncAction } from '@/hooks/useAsyncAction';

/** The buttons look the same so that neither answer is favoured. Closing the dialog denies. */
export function ConsentDialog(): ReactNode {
  const { changeStatus } = useAdConsent();
  const { startAction: saveStatus } = useAsyncAction(changeStatus);

  return (
    <Dialog
      title="Allow ad tracking?"
      description="Tilth is free and shows ads. Tracking lets advertisers personalise them, and never includes your records. Every feature works either way, and you can change this in Settings."
      onClose={() => saveStatus('denied')}
    >
      <Button variant="secondary" label="Don't allow" onPress={() => saveStatus('denied')} />
      <Button variant="secondary" label="Allow" onPress={() => saveStatus('granted')} />
    </Dialog>
  );
}
