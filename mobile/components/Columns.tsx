import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/display';

interface ColumnsProps {
  /** Whether the children stand side by side. By default, only on a wide screen. */
  beside?: boolean;
  children: ReactNode;
}

export default function Columns({ beside, children }: ColumnsProps): ReactElement {
  const { wide } = useLayout();
  const inRow = beside ?? wide;
  return (
    <View className={`${inRow ? 'flex-row' : ''} ${wide ? 'gap-6' : 'gap-4'}`}>
      {Children.map(
        children,
        (child) => child && <View className={inRow ? 'flex-1' : ''}>{child}</View>,
      )}
    </View>
  );
}
