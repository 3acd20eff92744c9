import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';

export function ScrollContent({ children }: PropsWithChildren): ReactNode {
  const contentStyle = useContentStyle();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-2.5"
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
}
