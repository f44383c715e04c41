import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-display text-title',
  headline: 'font-display text-headline',
  section: 'font-heading text-section',
  row: 'font-heading text-row',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  meta: 'font-regular text-meta',
  metaStrong: 'font-strong text-meta',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
};

const TONE_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  accent: 'text-accent',
  live: 'text-live',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONE_CLASSES;

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

/** Set the font and colour through `variant` and `tone`; `className` is for layout. */
export function Text({
  variant = 'body',
  tone = 'text',
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      {...textProps}
    />
  );
}
