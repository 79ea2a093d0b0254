import type { ReactElement } from 'react';
import Box from './Box';
import Gradient from './Gradient';
import Tappable from './Tappable';
import type { ToggleProps } from './Toggle';

/** Browsers have no switch of their own, and React Native's is too small for a thumb. */
export default function Toggle({ label, on, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className="h-11 justify-center rounded-2xl">
      <Gradient hue={on ? 'green' : undefined} className="w-13 rounded-full bg-faint p-1">
        <Box
          className={`size-6 rounded-full bg-white web:transition-transform ${on ? 'translate-x-5' : ''}`}
        />
      </Gradient>
    </Tappable>
  );
}
