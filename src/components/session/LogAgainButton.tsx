import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { getRepeatedFields } from '@/lib/sessions/formFields';
import type { Session } from '@/lib/sessions/session';
import type { RootNavigation } from '@/types/routes';
import { ActionBarButton } from '../ActionBarButton';
import type { ButtonProps } from '../Button';

interface LogAgainButtonProps extends Pick<ButtonProps, 'variant'> {
  session: Session;
}

export function LogAgainButton({ session, variant }: LogAgainButtonProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  return (
    <ActionBarButton
      variant={variant}
      glyph={Repeat}
      label="Log again"
      onPress={() =>
        navigation.navigate('SessionForm', { initialFields: getRepeatedFields(session) })
      }
    />
  );
}
