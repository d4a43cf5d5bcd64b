import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Alert, Share } from 'react-native';

import { createNativeBilling, getStoreBillingModule } from '@/lib/billing/native-billing';
import type { Confirmation, Services } from '@/lib/services';

/** Ignores `isInternetReachable`, which is false on some working VPNs. */
async function isOnline(): Promise<boolean> {
  const { isConnected, type } = await getNetworkStateAsync();
  return !(isConnected === false && type === NetworkStateType.NONE);
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const deviceServices: Services = {
  billing: createNativeBilling(getStoreBillingModule()),
  getCurrentTime: Date.now,
  isOnline,
  shareText,
  requestConfirmation,
};
