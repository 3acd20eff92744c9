import { useNavigation, useRoute } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import type { TabScreenProps } from '@/types/routes';
import { ImportSheet } from './Import.sheet';
import { useImportFlow } from '../../hooks/useImportFlow';

type ScreenProps = TabScreenProps<'Settings'>;

/** Also starts the import that another screen requests through the shouldStartImport parameter. */
export function ImportRow(): ReactNode {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const shouldStartImport = useRoute<ScreenProps['route']>().params?.shouldStartImport;
  const flow = useImportFlow(() => navigation.navigate('Records'));
  const startRequestedImport = useEffectEvent(() => {
    navigation.setParams({ shouldStartImport: false });
    flow.pickFile();
  });

  useEffect(() => {
    if (shouldStartImport) startRequestedImport();
  }, [shouldStartImport]);

  return (
    <>
      <ButtonRow
        glyph={ArchiveRestore}
        title="Restore or import"
        description="From a backup or a CSV file"
        onPress={flow.pickFile}
      />
      {flow.step && <ImportSheet step={flow.step} flow={flow} />}
    </>
  );
}
