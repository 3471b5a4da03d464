export interface DateTimePickerProps {
  ts: number;
  /** A hint only: Android's time dialog cannot enforce it. */
  minimumTs: number;
  onChange: (ts: number) => void;
}
