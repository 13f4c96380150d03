import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTranslation } from '@/i18n';
import { IconButton } from './Button';
import { fontStyle, scaled } from './fonts';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, usePalette } from './theme';
import { radius, space, TARGET, TEXT_STYLES } from './tokens';

interface FieldProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

function Field({
  label,
  before,
  after,
  invalid,
  style,
  ...props
}: FieldProps & { before?: ReactNode; after?: ReactNode; invalid?: boolean }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const { autoFocus } = props;
  // A sheet that opens over another takes the focus for itself as it comes up.
  useEffect(() => {
    const frame = requestAnimationFrame(() => autoFocus && input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [autoFocus]);
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={palette.dark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, fontStyle('sans', props.value), props.multiline && styles.multiline, style]}
      />
      {after}
    </View>
  );
}

export function TextField({ error, ...props }: FieldProps & { error?: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" tone="quiet" aria-hidden>
        {props.label}
      </Text>
      <Field invalid={Boolean(error)} {...props} />
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export function SearchField(props: FieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const clear = (
    <IconButton glyph={X} tone="quiet" label={t('common.clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <Field
      role="searchbox"
      placeholder={props.label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={
        <View style={styles.lens}>
          <Icon glyph={Search} size={19} tone="quiet" />
        </View>
      }
      after={props.value !== '' && clear}
      {...props}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.danger },
  lens: { paddingLeft: space.m },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: space.m,
    fontSize: scaled(TEXT_STYLES.body.fontSize),
    color: palette.ink,
    outlineWidth: 0,
  },
  multiline: { minHeight: 3 * TARGET, paddingVertical: space.m, textAlignVertical: 'top' },
}));
