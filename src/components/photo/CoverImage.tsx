import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Photo } from '@/lib/photos/photo';
import type { Session } from '@/lib/sessions/session';
import { SeedlingIllustration } from '../SeedlingIllustration';
import { PhotoImage } from './PhotoImage';

interface CoverImageProps {
  photo: Photo | undefined;
  /** Selects the illustration. */
  session: Pick<Session, 'plot' | 'method'>;
  /** Must give the image a size. */
  className: string;
}

/** The picture of a session, plot or weed: photo, or the illustration when there is none. */
export function CoverImage({ photo, session, className }: CoverImageProps): ReactNode {
  if (photo) return <PhotoImage photo={photo} className={className} />;
  return (
    <View aria-hidden className={cn('overflow-hidden bg-surface', className)}>
      <SeedlingIllustration method={session.method} plot={session.plot} />
    </View>
  );
}
