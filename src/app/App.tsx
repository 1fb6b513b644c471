import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/launch/ErrorBoundary';
import { StoresProvider } from '@/components/launch/StoresProvider';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { ServicesContext } from '@/contexts/appContexts';
import type { Services } from '@/services/services';

import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <StoresProvider canRender={areFontsLoaded || fontError !== null}>
              {/* The stores stay outside the boundary, so queued writes survive a render error. */}
              <BackgroundTasks />
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </StoresProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
