import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { HistorySubject } from '@/lib/reports/historySubject';
import type { Period } from '@/lib/reports/period';
import type { NameField, SessionFields } from '@/lib/sessions/session';

export type TabParamList = {
  Records: undefined;
  Stats: undefined;
  Settings: { shouldStartImport?: boolean } | undefined;
};

export interface SessionFormParams {
  /** The session to edit. Without it, the form creates a session. */
  sessionId?: string;
  /** Replaces the default values of a new session. */
  initialFields?: Partial<SessionFields>;
  shouldOpenEndPicker?: boolean;
}

/** A picked file, after it was copied to the cache. */
interface CachedFileParams {
  fileUri: string;
  sizeBytes: number;
  /** Absent on Android, whose content URI holds only a document id. */
  fileName?: string;
}

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SessionDetail: { sessionId: string };
  PhotoViewer: { sessionId: string; photoId: string };
  SessionForm: SessionFormParams;
  Plots: { field: NameField };
  ArchivedPlots: undefined;
  History: HistorySubject & { period?: Period };
  Report: undefined;
  Backup: undefined;
  Restore: CachedFileParams;
  Import: CachedFileParams;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
