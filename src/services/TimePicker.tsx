// TODO: placeholder.
export function TimePicker(): null {
  return null;
}
