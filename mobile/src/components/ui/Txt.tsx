import { Text, type TextProps } from 'react-native';

// Line heights are for the browser only: on a phone NativeWind multiplies them by the font size twice.
const KINDS = {
  display: ['text-display font-bold', 'heading'],
  figure: ['text-figure font-bold', 'heading'],
  title: ['text-title font-bold', 'heading'],
  lead: ['text-lead font-semibold', 'heading'],
  meaning: ['text-lead web:leading-[1.4]', 'heading'],
  button: ['text-button font-semibold', 'heading'],
  row: ['text-body', 'heading'],
  body: ['text-body web:leading-[1.4]', 'reading'],
  small: ['text-small web:leading-[1.4]', 'support'],
  action: ['text-small font-semibold', 'link'],
  label: ['text-tiny font-semibold uppercase tracking-[0.5px]', 'caption'],
  caption: ['text-tiny', 'caption'],
} as const;

// Written out in full, since Tailwind finds class names by reading the source.
const TONES = {
  heading: 'text-heading',
  reading: 'text-reading',
  support: 'text-support',
  caption: 'text-caption',
  link: 'text-link',
  danger: 'text-danger',
  success: 'text-success',
  warning: 'text-warning',
  violet: 'text-violet',
  'on-fill': 'text-on-fill',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

export function Txt({ kind = 'body', tone, className = '', ...props }: Props) {
  const [type, usualTone] = KINDS[kind];
  return <Text className={`${type} ${TONES[tone ?? usualTone]} ${className}`} {...props} />;
}
