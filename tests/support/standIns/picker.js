import { View } from 'react-native';

export default function DateTimePicker(props) {
  return <View {...props} />;
}

export const DateTimePickerAndroid = { open: jest.fn() };
