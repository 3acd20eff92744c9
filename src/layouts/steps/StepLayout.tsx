import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { ActionBar } from '../ActionBar';
import { ScreenLayout } from '../Screen.layout';
import { ScrollContent } from '../ScrollContent';
import { StackHeader } from '../StackHeader';

interface StepLayoutProps extends PropsWithChildren {
  title: string;
  /** The ActionBarButtons. A step without them cannot be left, and has no Back button. */
  actions?: ReactNode;
}

/** Announces title, because a screen reader does not detect that the content was replaced. */
export function StepLayout({ title, actions, children }: StepLayoutProps): ReactNode {
  useAnnouncement(title);

  const header = actions ? (
    <StackHeader title={title} />
  ) : (
    <View className="min-h-11 justify-center px-1.5">
      <Text role="heading" variant="subheading">
        {title}
      </Text>
    </View>
  );

  return (
    <ScreenLayout header={header} footer={actions ? <ActionBar>{actions}</ActionBar> : undefined}>
      <ScrollContent>{children}</ScrollContent>
    </ScreenLayout>
  );
}
