import { View } from 'react-native';

export function Grid() {
  return <View style={{ flex: 1 }} />;
}
