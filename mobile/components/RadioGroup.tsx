import { useRef, type ReactElement, type ReactNode } from 'react';
import Box from './Box';
import Tappable, { type Focusable } from './Tappable';

const ARROW_STEPS: Record<string, number> = {
  ArrowDown: 1,
  ArrowRight: 1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  labelOf: (option: Value) => string;
  renderOption: (option: Value, chosen: boolean) => ReactNode;
  className: string;
  optionClassName: string;
}

/** One choice of several. Tab reaches the group once, and the arrow keys move within it. */
export default function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
  labelOf,
  renderOption,
  className,
  optionClassName,
}: RadioGroupProps<Value>): ReactElement {
  const radios = useRef<(Focusable | null)[]>([]);
  const tabStop = Math.max(
    0,
    options.findIndex((option) => option === value),
  );

  function moveFrom(index: number, event: KeyboardEvent): void {
    const step = ARROW_STEPS[event.key];
    if (!step || event.altKey) return;
    event.preventDefault();
    const next = (index + step + options.length) % options.length;
    radios.current[next]?.focus();
    onChange(options[next] as Value);
  }

  return (
    <Box role="radiogroup" aria-label={label} className={className}>
      {options.map((option, index) => (
        <Tappable
          key={index}
          ref={(radio) => {
            radios.current[index] = radio;
          }}
          role="radio"
          aria-label={labelOf(option)}
          aria-checked={option === value}
          skipTab={index !== tabStop}
          onPress={() => onChange(option)}
          onKey={(event) => moveFrom(index, event)}
          className={optionClassName}>
          {renderOption(option, option === value)}
        </Tappable>
      ))}
    </Box>
  );
}
