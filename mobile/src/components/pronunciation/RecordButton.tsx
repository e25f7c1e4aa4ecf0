import { useRef } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';

/** A shorter press is a tap, which leaves the recording on until the next one. */
const SHORTEST_HOLD_MS = 350;
/** The click that a finger or a key makes comes this soon after its release. */
const CLICK_LAG_MS = 500;

interface Props {
  listening: boolean;
  disabled: boolean;
  onStart(): void;
  onStop(): void;
}

/** The label never changes, so that a screen reader doesn't speak into the microphone. */
export function RecordButton({ listening, disabled, onStart, onStop }: Props) {
  const press = useRef({ began: 0, ended: 0 });
  const toggle = listening ? onStop : onStart;

  function pressIn(): void {
    press.current = { began: Date.now(), ended: Infinity };
    toggle();
  }

  function pressOut(): void {
    press.current.ended = Date.now();
    if (press.current.ended - press.current.began >= SHORTEST_HOLD_MS) {
      onStop();
    }
  }

  // A screen reader or a switch clicks without pressing.
  function click(): void {
    if (Date.now() - press.current.ended > CLICK_LAG_MS) {
      toggle();
    }
  }

  return (
    <Tappable
      accessibilityHint="Or activate once to start, and again to stop."
      disabled={disabled}
      onPressIn={pressIn}
      onPressOut={pressOut}
      onPress={click}
      // Without a handler, a phone's browser ends a long press by opening its menu.
      onLongPress={() => undefined}
      className={`min-h-16 flex-row items-center justify-center gap-2 rounded-card border-2 px-3 py-3 ${listening ? 'border-link bg-tint' : 'border-fill bg-fill'}`}
    >
      <Icon name="microphone" colour={listening ? 'link' : 'on-fill'} />
      <Txt kind="button" tone={listening ? 'link' : 'on-fill'} selectable={false} className="shrink">
        Hold to record
      </Txt>
    </Tappable>
  );
}
