import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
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

// Starts before the first render. After a failure, text falls back to the system font.
const fontLoading = loadAsync(FONTS).catch(() => {});

export function App({ services }: { services: Services }): ReactElement {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    Promise.all([openStores(services), fontLoading]).then(([openedStores]) => setStores(openedStores));
  }, [services]);

  useEffect(() => {
    if (stores) SplashScreen.hide();
  }, [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {stores && (
            <AppContext value={{ services, stores }}>
              <AppLayout />
            </AppContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
