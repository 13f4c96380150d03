export interface SliderProps {
  label: string;
  value: number;
  /** The value in words, for screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** For a book that runs from right to left. */
  inverted?: boolean;
  disabled?: boolean;
  /** At every step of a drag. */
  onChange(value: number): void;
  /** When the drag or the key press ends. */
  onCommit?(value: number): void;
}
