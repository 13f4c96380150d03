import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { SliderProps } from './slider-props';
import { usePalette } from './theme';
import { TARGET } from './tokens';

/** The browser's own range input, which knows the keyboard and screen readers. index.html styles it. */
export function Slider({ label, valueText, inverted, onChange, onCommit, ...range }: SliderProps): ReactNode {
  const palette = usePalette();
  const input = useRef<HTMLInputElement>(null);

  // React's onChange is the DOM's `input`. The DOM's `change` is the end of a drag.
  useEffect(() => {
    const element = input.current;
    const commit = () => element && onCommit?.(element.valueAsNumber);
    element?.addEventListener('change', commit);
    return () => element?.removeEventListener('change', commit);
  }, [onCommit]);

  const filled = `${(100 * (range.value - range.min)) / (range.max - range.min || 1)}%`;
  const track = `linear-gradient(to ${inverted ? 'left' : 'right'}, ${palette.accent} ${filled}, ${palette.line} ${filled})`;
  return (
    <input
      ref={input}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      dir={inverted ? 'rtl' : 'ltr'}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: TARGET, '--track': track, '--thumb': palette.accent } as CSSProperties}
      {...range}
    />
  );
}
