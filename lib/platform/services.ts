import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services';
import { createCsvFile } from './csv-file';
import { yieldToUi } from './yield-to-ui';

export const deviceServices: Services = {
  storage: AsyncStorage,
  yieldToUi,
  newId: randomUUID,
  createCsvFile,
};
