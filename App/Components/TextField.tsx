import { type ReactElement, type Ref, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createStyles,
  fontFamilies,
  metrics,
  spacing,
  textStyles,
  useColors,
  useThemeName,
} from '../Theme';
import { AppText } from './AppText';
import { FontScaleLimitContext } from './FontScaleLimit';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown below the field while there is no `errorMessage`. */
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const fontScaleLimit = useContext(FontScaleLimitContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.container}>
      <AppText aria-hidden variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <View
        style={[
          styles.frame,
          !!errorMessage && styles.invalidFrame,
          isFocused && (errorMessage ? styles.focusedInvalidFrame : styles.focusedFrame),
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance={useThemeName()}
          maxFontSizeMultiplier={fontScaleLimit}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            color="textSecondary"
            size={24}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!errorMessage && (
        <AppText role="alert" aria-live="polite" variant="secondary" color="dangerText">
          {errorMessage}
        </AppText>
      )}
      {!errorMessage && !!hint && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { gap: spacing.half },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: metrics.controlRadius,
    backgroundColor: colors.surface,
  },
  focusedFrame: {
    borderColor: colors.primaryStrong,
    boxShadow: `0 0 0 1px ${colors.primaryStrong}`,
  },
  invalidFrame: { borderColor: colors.dangerText },
  focusedInvalidFrame: { boxShadow: `0 0 0 1px ${colors.dangerText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.touchTarget,
    paddingHorizontal: spacing.compact,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.textPrimary,
  },
  multilineInput: { minHeight: 112, paddingVertical: spacing.compact, textAlignVertical: 'top' },
}));
