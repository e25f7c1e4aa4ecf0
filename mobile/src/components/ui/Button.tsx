import { ActivityIndicator, View } from 'react-native';

import { useColours, type Colour } from '@/hooks/use-colours';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const KINDS = {
  primary: ['border-fill bg-fill', 'on-fill'],
  secondary: ['border-link', 'link'],
  danger: ['border-danger', 'danger'],
} as const;

interface ButtonProps {
  label: string;
  /** A second, smaller line. */
  detail?: string;
  kind?: keyof typeof KINDS;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  detail,
  kind = 'primary',
  busy,
  disabled,
  className = '',
  onPress,
}: ButtonProps) {
  const [box, tone] = KINDS[kind];
  const colours = useColours();
  return (
    <Tappable
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-card border px-3 py-3 ${box} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} />}
      <View className="shrink items-center">
        <Txt kind="button" tone={tone} className="text-center">
          {label}
        </Txt>
        {detail !== undefined && (
          <Txt kind="caption" tone={tone} className="text-center">
            {detail}
          </Txt>
        )}
      </View>
    </Tappable>
  );
}

interface LinkProps {
  label: string;
  /** For a screen reader, where the label alone doesn't say what it acts on. */
  name?: string;
  tone?: 'link' | 'danger';
  disabled?: boolean;
  onPress(): void;
}

export function TextButton({ label, name, tone = 'link', disabled, onPress }: LinkProps) {
  return (
    <Tappable
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      className="shrink items-center justify-center px-2"
    >
      <Txt kind="action" tone={tone}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  name: string;
  colour?: Colour;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, name, colour, disabled, onPress }: IconButtonProps) {
  return (
    <Tappable
      aria-label={name}
      disabled={disabled}
      onPress={() => onPress()}
      className="items-center justify-center"
    >
      <Icon name={icon} colour={colour} />
    </Tappable>
  );
}
