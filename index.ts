import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { createDeviceServices } from '@/device';
import { defineLocationTask } from '@/device/location';
import { createStores } from '@/stores/createStores';

import { routeContext } from './routes';

const services = createDeviceServices();
const stores = createStores(services);

defineLocationTask(async (fixes) => {
  await stores.launch.run();
  await stores.rideRecorder.handleFixes(fixes);
});

void SplashScreen.preventAutoHideAsync();
void stores.launch.run().then(SplashScreen.hideAsync);

function App(): ReactElement {
  const router = createElement(ExpoRoot, { context: routeContext });
  return createElement(AppProviders, { services, stores }, router);
}

registerRootComponent(App);
