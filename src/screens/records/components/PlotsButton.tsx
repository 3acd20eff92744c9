import { useNavigation } from '@react-navigation/native';
import Fence from 'lucide-react-native/icons/fence';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import type { RootNavigation } from '@/types/routes';

/** Opens Plots from the Records header. */
export function PlotsButton(): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  return (
    <Button
      variant="secondary"
      glyph={Fence}
      label="Plots"
      className="min-h-11 px-4"
      onPress={() => navigation.navigate('Plots', { field: 'plot' })}
    />
  );
}
