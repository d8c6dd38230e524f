export interface DateRequest {
  mode: 'date' | 'time';
  title: string;
  /** "YYYY-MM-DD" or "HH:mm", by mode. So are the bounds and the answer. */
  value: string;
  min?: string;
  max?: string;
  onPick(value: string): void;
  onCancel(): void;
}
