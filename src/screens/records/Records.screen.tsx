import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { SearchField } from '@/components/SearchField';
import { SessionList, type SessionListRef } from '@/components/session/SessionList';
import { useAppSelector } from '@/hooks/useAppStore';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { TabTitle } from '@/layouts/TabTitle';
import { selectSearchResults } from '@/store/sessions/sessions.selectors';
import type { TabScreenProps } from '@/types/routes';
import { BannerAd } from './components/BannerAd';
import { MethodHistoryLink } from './components/MethodHistoryLink';
import { NewSessionButton, NewSessionButtonSpacer } from './components/NewSessionButton';
import { PlotsButton } from './components/PlotsButton';
import { RecordsEmptyState } from './components/RecordsEmptyState';
import { RecordsListHeader } from './components/RecordsListHeader';
import { useSearchQuery } from './hooks/useSearchQuery';
import { useSessionCountEffect } from './hooks/useSessionCountEffect';

export function RecordsScreen({ navigation }: TabScreenProps<'Records'>): ReactNode {
  const listRef = useRef<SessionListRef>(null);
  const { typedText, query, changeText } = useSearchQuery();
  const sessions = useAppSelector((state) => selectSearchResults(state, query));

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);
  // An earlier search or scroll position would hide new sessions, or the empty state.
  useSessionCountEffect((count, previousCount) => {
    if (count > 0 && count < previousCount) return;
    changeText('');
    listRef.current?.scrollToTop({ animated: false });
  });

  return (
    <ScreenLayout
      header={
        <>
          <TabTitle title="Records">
            <PlotsButton />
          </TabTitle>
          <SearchField
            placeholder="Search plot, weed or notes"
            value={typedText}
            onChangeText={changeText}
          />
        </>
      }
      footer={<BannerAd />}
    >
      {sessions.length === 0 ? (
        <RecordsEmptyState query={query} onClearSearch={() => changeText('')} />
      ) : (
        <SessionList
          ref={listRef}
          sessions={sessions}
          searchQuery={query}
          ListHeaderComponent={
            query === '' ? <RecordsListHeader /> : <MethodHistoryLink query={query} />
          }
          ListFooterComponent={NewSessionButtonSpacer}
        />
      )}
      <NewSessionButton onPress={() => navigation.navigate('SessionForm', {})} />
    </ScreenLayout>
  );
}
