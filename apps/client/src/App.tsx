import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './app/contexts';
import type { AppServices } from './app/createAppServices';
import { SessionRouter } from './app/SessionRouter';
import { StorageGate } from './app/StorageGate';
import { FONT_FILES } from './ui/fontFiles';
import { KeyboardProvider } from './ui/keyboard';
import { ToastHost } from './ui/ToastHost';

export function App({ services }: { services: AppServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <StorageGate load={services.load}>{() => (areFontsLoaded || fontError) && <SessionRouter />}</StorageGate>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
