/** A compact control that shows a time of day and opens the system's picker. Times are `HH:mm`. */
export interface TimePickerProps {
  time: string;
  accessibilityLabel: string;
  onChange: (time: string) => void;
}
