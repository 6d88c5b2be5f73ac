import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FlagStore } from '../storage';

export function createNativeFlagStore(): FlagStore {
  return {
    getFlag: (key) => AsyncStorage.getItem(key),
    setFlag: (key, value) => AsyncStorage.setItem(key, value),
  };
}
