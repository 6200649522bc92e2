import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { captureRef } from 'react-native-view-shot';
import type { Services } from '../services';
import { createCsvFile, sharePng, shareText } from './sharing';
import { yieldToUi } from './yield-to-ui';

export const deviceServices: Services = {
  storage: AsyncStorage,
  yieldToUi,
  newId: randomUUID,
  createCsvFile,
  // The view is off the screen, where iOS's usual way of capturing can come out blank.
  capturePng: (view) => captureRef({ current: view }, { result: 'base64', useRenderInContext: true }),
  sharePng,
  shareText,
};
