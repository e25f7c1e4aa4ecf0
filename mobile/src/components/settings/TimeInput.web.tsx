import type { TimeInputProps } from './TimeInput';

export function TimeInput({ name, value, onChange }: TimeInputProps) {
  return (
    <input
      type="time"
      aria-label={name}
      // Uncontrolled, since a half-typed time has no value to hand back.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      className="box-border min-h-11 rounded-lg border border-solid border-outline bg-field px-2 font-sans text-body text-heading"
    />
  );
}
