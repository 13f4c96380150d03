import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadow } from '@/ui';

/** A few small controls that float over the page. */
export function Pill({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().pill}>{children}</View>;
}

const useStyles = makeStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
    boxShadow: shadow.floating,
  },
}));
