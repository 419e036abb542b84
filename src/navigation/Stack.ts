import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** For components inside a screen. An overlay returns its result and lets the screen navigate. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
