import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '@/constants/theme';
import { openStores, type Stores } from '@/lib/data/stores/open-stores';
import type { Services } from '@/lib/services';

import { AppContext } from './app-context';
import { AppLayout } from './app-layout';

const FONTS = {
  [FONT_FAMILIES.medium]: Fraunces_500Medium,
  [FONT_FAMILIES.semiBold]: Fraunces_600SemiBold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [stores, setStores] = useState<Stores | null>(null);
  // After a font error, text falls back to the system font.
  const isReady = stores !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    openStores(services).then(setStores);
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {isReady && (
            <AppContext value={{ services, stores }}>
              <AppLayout />
            </AppContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
