import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { ButtonRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { useAppSelector } from '@/hooks/useAppStore';
import { formatCount } from '@/lib/count';
import { METHOD_LABELS } from '@/lib/sessions/method';
import { findMethodByName } from '@/lib/sessions/search';
import { selectSessions } from '@/store/sessions/sessions.selectors';
import type { RootNavigation } from '@/types/routes';

/** Renders nothing unless query is the name of a method that has sessions. */
export function MethodHistoryLink({ query }: { query: string }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const sessions = useAppSelector(selectSessions);
  const method = findMethodByName(query);
  if (!method) return null;

  const sessionCount = sessions.filter((session) => session.method === method).length;
  if (sessionCount === 0) return null;
  return (
    <View className="pb-2.5">
      <RowGroup>
        <ButtonRow
          glyph={METHOD_STYLES[method].glyph}
          title={`${METHOD_LABELS[method]} history`}
          description={`${formatCount(sessionCount, 'session')} with this method`}
          onPress={() => navigation.navigate('History', { field: 'method', name: method })}
        />
      </RowGroup>
    </View>
  );
}
