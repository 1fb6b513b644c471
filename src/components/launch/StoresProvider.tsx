import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { ReloadStoresContext, StoresContext, useServices } from '@/contexts/appContexts';
import { loadAppStores, type AppStores } from '@/stores/loadAppStores';

import { FailureScreen } from './FailureScreen';

void SplashScreen.preventAutoHideAsync();

interface StoresProviderProps {
  /** The splash screen stays until this is true and the stores have loaded or failed to. */
  canRender: boolean;
  children: ReactNode;
}

export function StoresProvider({ canRender, children }: StoresProviderProps) {
  const services = useServices();
  const [stores, setStores] = useState<AppStores | 'loading' | 'failed'>('loading');
  const isReady = canRender && stores !== 'loading';

  function reloadStores(): Promise<void> {
    return loadAppStores(services).then(setStores, () => setStores('failed'));
  }

  const loadStoresAtLaunch = useEffectEvent(reloadStores);
  useEffect(() => void loadStoresAtLaunch(), []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (stores === 'failed') {
    return (
      <FailureScreen
        title="Could not open your records"
        message="Nothing has been changed or deleted. Try again, or restart this device."
        onRetry={reloadStores}
      />
    );
  }
  return (
    <StoresContext value={stores}>
      <ReloadStoresContext value={reloadStores}>{children}</ReloadStoresContext>
    </StoresContext>
  );
}
