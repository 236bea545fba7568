import AsyncStorage from "@react-native-async-storage/async-storage";

export function createStorageAdapter() {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, text) => AsyncStorage.setItem(key, text),
  };
}
