import { useNavigation, useRoute } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ButtonRow } from '@/components/Row';
import { useColor } from '@/hooks/useColor';
import type { TabScreenProps } from '@/types/routes';
import { useFileSelection } from '../../hooks/useFileSelection';

type ScreenProps = TabScreenProps<'Settings'>;

/** Also opens the picker when another screen requests it through the shouldStartImport parameter. */
export function ImportRow(): ReactNode {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const shouldStartImport = useRoute<ScreenProps['route']>().params?.shouldStartImport;
  const accentColor = useColor('accent');
  const { status, selectFile, cancelCopy } = useFileSelection();
  const startRequestedImport = useEffectEvent(() => {
    navigation.setParams({ shouldStartImport: false });
    selectFile();
  });

  useEffect(() => {
    if (shouldStartImport) startRequestedImport();
  }, [shouldStartImport]);

  return (
    <>
      <ButtonRow
        glyph={ArchiveRestore}
        title="Restore or import"
        description={status === 'cancelling' ? 'Cancelling…' : 'From a backup or a CSV file'}
        isDisabled={status === 'cancelling'}
        onPress={selectFile}
      />
      {status === 'copying' && (
        <Dialog
          title="Opening file…"
          description="A large backup can take a few minutes. Keep Tilth open."
          onClose={cancelCopy}
        >
          <ActivityIndicator
            accessible
            role="progressbar"
            aria-label="Opening file"
            size="large"
            color={accentColor}
          />
          <Button variant="secondary" label="Cancel" className="mt-4" onPress={cancelCopy} />
        </Dialog>
      )}
    </>
  );
}
