import { useNavigation } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';
import type { Session } from '@/lib/sessions/session';
import {
  buildSessionListItems,
  isMonthSection,
  type SessionListItem,
} from '@/lib/sessions/sessionListItems';
import type { RootNavigation } from '@/types/routes';
import { RecyclerList } from '../RecyclerList';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { MonthHeader } from './MonthHeader';
import { SessionRow } from './SessionRow';
import type { HiddenField } from './SessionRowContent';

export type SessionListRef = FlashListRef<SessionListItem>;

interface SessionListProps extends Pick<
  FlashListProps<SessionListItem>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'onScroll'
  | 'scrollEventThrottle'
  | 'contentContainerStyle'
> {
  /** Newest first. */
  sessions: readonly Session[];
  /** Rows show their notes in place of this field. */
  hiddenField?: HiddenField;
  /** A row that matches it in the notes or the herbicide product shows that excerpt. */
  searchQuery?: string;
  ref?: Ref<SessionListRef>;
}

/** Session rows under month headers. A tap opens a session, and a swipe offers to delete it. */
export function SessionList({
  sessions,
  hiddenField,
  searchQuery = '',
  ...listProps
}: SessionListProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const contentStyle = useContentStyle();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  // The store removes a session before the write. A failed write must keep the scroll position.
  const [sessionsBeforeDeletion, setSessionsBeforeDeletion] = useState<typeof sessions | null>(
    null,
  );

  function openSession({ id }: Session): void {
    navigation.navigate('SessionDetail', { sessionId: id });
  }

  return (
    <>
      <RecyclerList
        data={buildSessionListItems(sessionsBeforeDeletion ?? sessions)}
        keyExtractor={(item) => (isMonthSection(item) ? item.monthStartAt : item.id)}
        getItemType={(item) => (isMonthSection(item) ? 'month' : 'session')}
        renderItem={({ item }) => (
          <View className="pb-2.5">
            {isMonthSection(item) ? (
              <MonthHeader section={item} />
            ) : (
              <SessionRow
                session={item}
                hiddenField={hiddenField}
                searchQuery={searchQuery}
                onPress={openSession}
                onDelete={setSessionToDelete}
              />
            )}
          </View>
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        {...listProps}
      />
      {sessionToDelete && (
        <DeleteSessionDialog
          session={sessionToDelete}
          onClose={() => setSessionToDelete(null)}
          onPendingChange={(isPending) => setSessionsBeforeDeletion(isPending ? sessions : null)}
        />
      )}
    </>
  );
}
