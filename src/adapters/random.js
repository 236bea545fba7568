import "react-native-get-random-values";

import { getRandomBytesAsync } from "expo-crypto";
import { v4 as createUuid } from "uuid";

export function createRandomAdapter() {
  return { createId: () => createUuid(), getBytes: getRandomBytesAsync };
}
