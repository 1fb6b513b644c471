import AsyncStorage from '@react-native-async-storage/async-storage';

import { createChunkedStore } from './createChunkedStore';

export const deviceKeyValueStore = createChunkedStore(AsyncStorage);
