import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { SearchField } from '@/components/SearchField';
import { SessionList, type SessionListRef } from '@/components/session/SessionList';
import { useAppSelector } from '@/hooks/useAppStore';
import { ScreenLayout } from '@/layouts/Screen.layout';
import { TabTitle } from '@/layouts/TabTitle';
import type { TabScreenProps } from '@/navigation/routes';
import { selectSearchResults } from '@/store/sessions/sessions.selectors';
import { ActiveSessionCard } from './components/ActiveSessionCard';
import { BannerAd } from './components/BannerAd';
import { NewSessionButton, NewSessionButtonSpacer } from './components/NewSessionButton';
import { RecordsEmptyState } from './components/RecordsEmptyState';
import { useSearchQuery } from './hooks/useSearchQuery';

export function RecordsScreen({ navigation, route }: TabScreenProps<'Records'>): ReactNode {
  const listRef = useRef<SessionListRef>(null);
  const { typedText, query, changeText } = useSearchQuery();
  const sessions = useAppSelector((state) => selectSearchResults(state, query));
  const createdSessionId = route.params?.createdSessionId;
  const clearSearch = useEffectEvent(() => changeText(''));

  useScrollToTop(listRef);
  useEffect(() => {
    if (createdSessionId) clearSearch();
  }, [createdSessionId]);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query, createdSessionId]);

  return (
    <ScreenLayout
      header={
        <>
          <TabTitle title="Records" />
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
          ListHeaderComponent={query === '' ? ActiveSessionCard : null}
          ListFooterComponent={NewSessionButtonSpacer}
        />
      )}
      <NewSessionButton onPress={() => navigation.navigate('SessionForm', {})} />
    </ScreenLayout>
  );
}
