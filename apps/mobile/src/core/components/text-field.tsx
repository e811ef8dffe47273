import { applyAlpha, radius, sizes, spacing } from '@northing/design';
import {
  type ComponentType,
  type ReactNode,
  type Ref,
  useEffect,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';

import type { AppError } from '../errors/app-error';
import { t } from '../i18n/translate';
import { getTextStyle } from '../theme/fonts';
import { usePalette, useThemeName } from '../theme/theme-context';
import { Text } from './text';

// iOS makes the selection translucent itself, and draws the cursor in its colour.
const SELECTION_ALPHA = Platform.OS === 'ios' ? 1 : 0.3;

export interface TextFieldProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
  readonly label: string;
  /** Shown below the field while there is no `error`. */
  readonly hint?: string;
  readonly error?: AppError | null;
  readonly trailing?: ReactNode;
  /** Inside a `Sheet`, pass `BottomSheetTextInput`. */
  readonly Input?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  Input = TextInput,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const keyboardAppearance = useThemeName() === 'light' ? 'light' : 'dark';
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('body');
  const errorText = error ? t(error.textKey, error.values) : undefined;
  const footnote = errorText ?? hint;

  useEffect(() => {
    if (errorText) AccessibilityInfo.announceForAccessibility(errorText);
  }, [errorText]);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.field,
          { backgroundColor: palette.fieldFill },
          isFocused && { borderColor: palette.primary },
          error && { borderColor: palette.danger },
        ]}
      >
        <View style={styles.content}>
          <Text
            aria-hidden
            variant="label"
            color="secondaryText"
            style={styles.label}
          >
            {label}
          </Text>
          <Input
            aria-label={label}
            keyboardAppearance={keyboardAppearance}
            placeholderTextColor={palette.secondaryText}
            cursorColor={palette.primary}
            selectionHandleColor={palette.primary}
            selectionColor={applyAlpha(palette.primary, SELECTION_ALPHA)}
            style={[
              styles.input,
              inputProps.multiline ? styles.multiline : styles.singleLine,
              { fontFamily, fontSize, color: palette.text },
            ]}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              inputProps.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
          />
        </View>
        {trailing}
      </View>
      {footnote !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          color={error ? 'danger' : 'secondaryText'}
          style={styles.footnote}
        >
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.outline,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  content: { flex: 1 },
  label: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    textTransform: 'uppercase',
  },
  input: {
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The input extends over the label, so the whole field is its touch target.
  singleLine: { marginTop: -spacing.xl, paddingTop: spacing.xl },
  // Text scrolls through the padding, so this input starts beneath the label.
  multiline: {
    minHeight: sizes.touchTarget,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
  footnote: { marginHorizontal: spacing.xs },
});
