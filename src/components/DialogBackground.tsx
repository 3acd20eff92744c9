import {
  createContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

export const SetOpenDialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/** Hides children from screen readers while a Dialog, which renders in a portal, is open. */
export function DialogBackground({ children }: PropsWithChildren): ReactNode {
  const [openDialogCount, setOpenDialogCount] = useState(0);

  return (
    <View aria-hidden={openDialogCount > 0} collapsable={false} className="flex-1">
      <SetOpenDialogCountContext value={setOpenDialogCount}>{children}</SetOpenDialogCountContext>
    </View>
  );
}
