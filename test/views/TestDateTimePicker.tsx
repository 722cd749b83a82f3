import { TextInput } from 'react-native';

/** Takes a local time such as `2027-03-27T09:00` in the field labelled "Date and time". */
export function TestDateTimePicker({ onChange }) {
  return <TextInput aria-label="Date and time" onChangeText={(text) => onChange(new Date(text).getTime())} />;
}
