import { Platform } from 'react-native';

import { deviceServices } from '@/lib/device-services';
import type { Services } from '@/lib/services';
import { DAY_MS } from '@/lib/time';

import { createFakeBilling } from './billing.fake';
import { controlsStore } from './controls-store';
import { previewDialogServices } from './preview-dialog';

export const devServices: Services = {
  ...deviceServices,
  ...(Platform.OS === 'web' && previewDialogServices),
  billing: createFakeBilling(controlsStore),
  getCurrentTime: () => Date.now() + controlsStore.getState().clockOffsetDays * DAY_MS,
  isOnline: async () => !controlsStore.getState().isOffline,
};
