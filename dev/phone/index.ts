import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevSettings } from 'react-native';
import { App } from '../../App';
import type { AppServices } from '../../src/services/AppServices';
import { initializeNativeAuth } from '../../src/services/authentication/initializeNativeAuth';
import { nativeDeviceServices } from '../../src/services/nativeDeviceServices';
import { createFakeBilling, STORE_BEHAVIORS } from '../billing/createFakeBilling';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from './connectToEmulators';

const emulatorHost = process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1';
const billing = createFakeBilling(nativeDeviceServices);

for (const behavior of STORE_BEHAVIORS) {
  DevSettings.addMenuItem(`Fake store: ${behavior}`, () => billing.setBehavior(behavior));
}
DevSettings.addMenuItem('Fake store: grant subscription', () => billing.setEntitlement('monthly'));
DevSettings.addMenuItem('Fake store: end subscription', () => billing.setEntitlement(null));

const services: AppServices = {
  ...nativeDeviceServices,
  ...connectToEmulators(initializeNativeAuth(EMULATOR_FIREBASE_OPTIONS), emulatorHost),
  billing,
};

registerRootComponent(() => createElement(App, { services }));
