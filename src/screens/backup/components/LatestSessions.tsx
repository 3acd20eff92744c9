import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { SessionRowContent } from '@/components/session/SessionRowContent';
import type { Session } from '@/lib/sessions/session';

const MAX_ROW_COUNT = 3;

interface LatestSessionsProps {
  title: string;
  /** Newest first. */
  sessions: readonly Session[];
  /** False while the photo files are not extracted. */
  hasPhotoFiles: boolean;
}

export function LatestSessions({ title, sessions, hasPhotoFiles }: LatestSessionsProps): ReactNode {
  if (sessions.length === 0) return null;

  return (
    <View className="gap-2 pt-1.5">
      <SectionLabel title={title} />
      {sessions.slice(0, MAX_ROW_COUNT).map((session) => (
        <View key={session.id} accessible>
          <SessionRowContent session={hasPhotoFiles ? session : { ...session, photos: [] }} />
        </View>
      ))}
    </View>
  );
}
