export type DateTimePickerProps = object;
