/** An inline picker. It shows Taipei time whatever the phone's zone. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  valueMs: number;
  minimumMs: number;
  onChange: (valueMs: number) => void;
}
