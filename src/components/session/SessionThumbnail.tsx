import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Session } from '@/lib/sessions/session';
import { Icon } from '../Icon';
import { METHOD_STYLES } from '../method/methodStyles';
import { PhotoImage } from '../photo/PhotoImage';

/** Shows the session's first photo, or its method icon when it has none. */
export function SessionThumbnail({ session }: { session: Session }): ReactNode {
  const [firstPhoto] = session.photos;
  if (firstPhoto) return <PhotoImage photo={firstPhoto} className="size-17 rounded-2xl" />;

  const { glyph, color, tintClassName } = METHOD_STYLES[session.method];
  return (
    <View className={`size-17 items-center justify-center rounded-2xl ${tintClassName}`}>
      <Icon glyph={glyph} color={color} size={28} />
    </View>
  );
}
