import { ListGroup } from 'heroui-native/list-group';
import { Separator } from 'heroui-native/separator';
import { cn } from 'heroui-native/utils';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface RowGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** Each child is one row. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
  return (
    <View className={cn('gap-2', title !== undefined && 'pt-1.5')}>
      {title !== undefined && <SectionLabel title={title} />}
      <ListGroup className="p-0">
        {Children.map(Children.toArray(children), (row, rowIndex) => (
          <>
            {rowIndex > 0 && <Separator className="mx-4" />}
            {row}
          </>
        ))}
      </ListGroup>
      {footnote !== undefined && (
        <Text variant="caption" className="px-1.5">
          {footnote}
        </Text>
      )}
    </View>
  );
}
