import './preview.css';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { AppRoot } from '@/app/AppRoot';

import { API_URL } from './apiUrl';
import { loadDeviceServices } from './deviceServices';
import { PhoneFrame } from './PhoneFrame';
import { PreviewBridge } from './PreviewBridge';
import { TestLoginPicker } from './TestLoginPicker';

const deviceServicesPromise = loadDeviceServices();

function DevApp() {
  return (
    <AppRoot apiUrl={API_URL} deviceServices={use(deviceServicesPromise)}>
      <PreviewBridge />
      {window.previewOptions?.hasTestLogins !== false && <TestLoginPicker />}
    </AppRoot>
  );
}

registerRootComponent(() => (
  <PhoneFrame>
    <Suspense>
      <DevApp />
    </Suspense>
  </PhoneFrame>
));
