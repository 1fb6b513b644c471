import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { App } from '@/app/App';

import { launchDevPlatform } from './launchDevPlatform';
import { DevPanelHandle } from './panel/DevPanelHandle';

const platformPromise = launchDevPlatform();

function DevApp() {
  const { services, Overlay } = use(platformPromise);
  return (
    <>
      <App services={services} />
      {Overlay && <Overlay />}
      <DevPanelHandle />
    </>
  );
}

function DevRoot() {
  return (
    <Suspense fallback={<ActivityIndicator size="large" style={StyleSheet.absoluteFill} />}>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
