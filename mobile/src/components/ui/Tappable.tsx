import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: it has a role, fits a thumb and shows that it is pressed. */
export function Tappable({ role = 'button', className = '', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-70 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
