import { useNavigation } from '@react-navigation/native';
import Fence from 'lucide-react-native/icons/fence';
import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactNode } from 'react';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { splitWeedTypes } from '@/lib/sessions/names';
import type { NameField, Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';

export function HistoryLinks({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function openHistory(field: NameField, name: string): void {
    navigation.navigate('History', { field, name });
  }

  return (
    <RowGroup>
      <ButtonRow
        glyph={Fence}
        title="Plot history"
        description={session.plot}
        onPress={() => openHistory('plot', session.plot)}
      />
      {splitWeedTypes(session.weedType).map((weedType) => (
        <ButtonRow
          key={weedType}
          glyph={Leaf}
          title="Weed history"
          description={weedType}
          onPress={() => openHistory('weedType', weedType)}
        />
      ))}
    </RowGroup>
  );
}
