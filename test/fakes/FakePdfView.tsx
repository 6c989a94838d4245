import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { FileViewProps } from '@/services/files/FileServices';

export function FakePdfView({ uri }: FileViewProps): ReactNode {
  return <Text>PDF {uri}</Text>;
}
