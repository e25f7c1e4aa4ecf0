import { useEffect, useRef } from 'react';

import type { TimeInputProps } from './TimeInput';

export function TimeInput({ name, value, onChange }: TimeInputProps) {
  const input = useRef<HTMLInputElement>(null);
  // The time can also change from outside, by sync or a restore.
  useEffect(() => {
    if (input.current && input.current !== document.activeElement) {
      input.current.value = value;
    }
  }, [value]);
  return (
    <input
      ref={input}
      type="time"
      aria-label={name}
      // Uncontrolled, since a half-typed time has no value to hand back.
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      className="box-border min-h-11 rounded-lg border border-solid border-outline bg-field px-2 font-sans text-body text-heading"
    />
  );
}
