import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput } from 'react-native-paper';

import { FieldFrame, useFieldHeight, type FieldFrameProps } from './FieldFrame';
import { useColors } from '../../hooks/useColors';
import { radius, spacing } from '../../theme/spacing';
import { fontFamilies } from '../../theme/typography';

const MAX_FONT_SCALE = 2;
/** Keeps all 17 characters of a VIN in view. */
const MAX_MONO_FONT_SCALE = 1.4;

export type KeyboardOptions = Pick<
  TextInputProps,
  'autoCapitalize' | 'autoCorrect' | 'inputMode' | 'multiline'
>;

export interface TextFieldProps
  extends FieldFrameProps, KeyboardOptions, Pick<TextInputProps, 'placeholder'> {
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Needed when several fields on a screen share `label`. */
  accessibilityLabel?: string;
  font?: keyof typeof fontFamilies;
  hasWarning?: boolean;
  trailingIcon?: ReactNode;
  /** Makes Return close the keyboard instead of moving to the next field. */
  isLast?: boolean;
  inputRef?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  tag,
  message,
  accessibilityLabel = label,
  font = 'regular',
  hasWarning = false,
  trailingIcon,
  isLast = false,
  inputRef,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const height = useFieldHeight();
  const hasNextField = !isLast && !inputProps.multiline;
  return (
    <FieldFrame label={label} tag={tag} message={message}>
      <View>
        <TextInput
          ref={inputRef}
          mode="outlined"
          aria-label={accessibilityLabel}
          accessibilityHint={message?.text}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={font === 'mono' ? MAX_MONO_FONT_SCALE : MAX_FONT_SCALE}
          error={message?.tone === 'error'}
          outlineColor={hasWarning ? colors.warning : colors.outline}
          activeOutlineColor={hasWarning ? colors.warning : colors.onPrimaryContainer}
          placeholderTextColor={colors.hint}
          outlineStyle={[styles.outline, hasWarning && styles.warningOutline]}
          style={[{ backgroundColor: colors.surface }, !inputProps.multiline && { height }]}
          contentStyle={[
            styles.input,
            { fontFamily: fontFamilies[font] },
            Boolean(trailingIcon) && styles.inputWithIcon,
            inputProps.multiline && styles.multiline,
          ]}
          {...(hasNextField && NEXT_FIELD_PROPS)}
          {...inputProps}
        />
        <View style={styles.trailingIcon}>{trailingIcon}</View>
      </View>
    </FieldFrame>
  );
}

const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

const styles = StyleSheet.create({
  outline: { borderRadius: radius.field },
  warningOutline: { borderWidth: 2 },
  input: { paddingHorizontal: spacing.md },
  inputWithIcon: { paddingRight: 40 },
  multiline: { minHeight: 96, paddingTop: spacing.md, paddingBottom: spacing.md },
  trailingIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: spacing.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
