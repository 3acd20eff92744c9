import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { getRepeatedFields } from '@/lib/sessions/formFields';
import type { Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';
import { ActionBarButton } from '../ActionBarButton';

export function LogAgainButton({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  return (
    <ActionBarButton
      glyph={Repeat}
      label="Log again"
      onPress={() =>
        navigation.navigate('SessionForm', { initialFields: getRepeatedFields(session) })
      }
    />
  );
}
