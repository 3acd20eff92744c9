import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MethodLabel } from '@/components/method/MethodLabel';
import { METHOD_STYLES } from '@/components/method/methodStyles';
import { getTitleVariant, Text } from '@/components/Text';
import type { Session } from '@/lib/sessions/session';

export function SessionHeading({ session }: { session: Session }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 px-1.5 pt-1">
      <View className="shrink">
        <Text role="heading" variant={getTitleVariant(session.plot)}>
          {session.plot}
        </Text>
        <Text className="text-lg">{session.weedType}</Text>
      </View>
      <View className={`rounded-full px-3.5 py-2 ${METHOD_STYLES[session.method].tintClassName}`}>
        <MethodLabel method={session.method} />
      </View>
    </View>
  );
}
