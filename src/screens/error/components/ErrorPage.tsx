import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import type { Glyph } from '@/components/Icon';

interface ErrorPageProps extends PropsWithChildren {
  glyph: Glyph;
  title: string;
  description: string;
}

/** A full-screen error. children are its buttons. */
export function ErrorPage({ children, ...emptyStateProps }: ErrorPageProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2 p-4">
        <EmptyState {...emptyStateProps} />
        {children}
      </ScrollView>
    </View>
  );
}
