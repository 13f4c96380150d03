import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps, PlainTextProps } from './plain';

/** In react-native-web, StyleSheet is also the function that turns styles into classes and an inline style. */
const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | undefined];

// The classes that start with `plain-` are in public/index.html.
export function Box({ style, ...props }: BoxProps): ReactNode {
  const [classes, inline] = resolve(style);
  return <div className={`plain-box ${classes}`} style={inline} {...props} />;
}

export function PlainText(props: PlainTextProps): ReactNode {
  const { numberOfLines: lines = 0, 'aria-level': level } = props;
  const [classes, inline] = resolve(props.style);
  const Tag = level ? (`h${level}` as const) : 'span';
  return (
    <Tag
      className={`plain-text ${lines > 1 ? 'plain-lines' : lines ? 'plain-line' : ''} ${classes}`}
      style={lines > 1 ? { ...inline, WebkitLineClamp: lines } : inline}
      dir={props.dir ?? 'auto'}
      role={props.role}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      data-testid={props.testID}
    >
      {props.children}
    </Tag>
  );
}
