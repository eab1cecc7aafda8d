import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { storeKit } from './modules/store-kit';
import { readEnvironment } from './src/config/environment';
import { createApi } from './src/services/api/createApi';
import type { AppServices } from './src/services/AppServices';
import { createFirebaseAuthentication } from './src/services/authentication/createFirebaseAuthentication';
import { initializeNativeAuth } from './src/services/authentication/initializeNativeAuth';
import { createStoreKitBilling } from './src/services/billing/createStoreKitBilling';
import { unavailableBilling } from './src/services/billing/unavailableBilling';
import { nativeDeviceServices } from './src/services/nativeDeviceServices';

const { firebaseOptions, functionsUrl } = readEnvironment();
const authentication = createFirebaseAuthentication(initializeNativeAuth(firebaseOptions));

const services: AppServices = {
  ...nativeDeviceServices,
  authentication,
  api: createApi(functionsUrl, authentication),
  billing: storeKit ? createStoreKitBilling(storeKit) : unavailableBilling,
};

registerRootComponent(() => createElement(App, { services }));
