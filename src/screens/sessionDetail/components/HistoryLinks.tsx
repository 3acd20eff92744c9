import { useNavigation } from '@react-navigation/native';
import Fence from 'lucide-react-native/icons/fence';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { NameField, Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';

export function HistoryLinks({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function openHistory(field: NameField): void {
    navigation.navigate('History', { field, name: session[field] });
  }

  return (
    <RowGroup>
      <ButtonRow
        glyph={Fence}
        title="Plot history"
        description={session.plot}
        onPress={() => openHistory('plot')}
      />
      <ButtonRow
        glyph={Leaf}
        title="Weed history"
        description={session.weedType}
        onPress={() => openHistory('weedType')}
      />
    </RowGroup>
  );
}
