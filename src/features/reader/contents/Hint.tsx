import type { ReactNode } from 'react';
import { space, Text } from '@/ui';

/** Stands in a list that is empty. */
export const Hint = ({ children }: { children: string }): ReactNode => (
  <Text tone="quiet" centred style={{ padding: space.xxl }}>
    {children}
  </Text>
);
