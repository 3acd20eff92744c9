import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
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

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SessionDetail: { sessionId: string };
  PhotoViewer: { sessionId: string; photoId: string };
  SessionForm: SessionFormParams;
  LastWeeded: { field: NameField };
  History: { field: NameField; name: string };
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
