import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { radii, sizes, spacing, themedStyles, useColors } from '../../theme';
import { AppText } from '../common/AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** Sits inside the box, after the text: a unit or an icon button. */
  trailing?: ReactNode;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  labelHidden,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const note = error ?? hint;
  const description = Platform.select({
    web: { 'aria-invalid': !!error, 'aria-describedby': note && noteId },
    default: { accessibilityHint: note } as object,
  });
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <AppText aria-hidden variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && (focused ? styles.focusedWrong : styles.wrong),
        ]}
      >
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          {...description}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {note ? (
        <AppText
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'errorText' : 'secondaryText'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  focusedWrong: {
    borderColor: colors.error,
    boxShadow: `0 0 0 1px ${colors.error}`,
  },
  wrong: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  trailing: { minWidth: sizes.touch, alignItems: 'center' },
}));
