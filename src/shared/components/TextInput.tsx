import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { colors } from '../theme/tokens';
import { MAX_FONT_SCALE } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A bare input in the app's font and colours. It has no line height, which iOS misaligns. */
export function TextInput({ className, ...inputProps }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx('min-w-0 flex-1 font-regular text-[16px] text-text', className)}
      {...inputProps}
    />
  );
}
