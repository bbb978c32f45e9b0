import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';

import { routeContext } from '../routes';
import { PreviewFrame } from './panel/PreviewFrame';
import { createPreview } from './preview/createPreview';

const preview = createPreview();

// Browser tests and screenshots set up their state through this handle.
globalThis.preview = preview;

function App(): ReactElement {
  return (
    <PreviewFrame preview={preview}>
      <AppProviders services={preview.services} stores={preview.stores}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    </PreviewFrame>
  );
}

registerRootComponent(App);
