import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, initializeAuth } from 'firebase/auth';
import { createElement } from 'react';
import { App } from '../../App';
import type { AppServices } from '../../src/services/AppServices';
import { createFakeBilling } from '../billing/createFakeBilling';
import { connectToEmulators, EMULATOR_FIREBASE_OPTIONS } from '../phone/connectToEmulators';
import { browserDeviceServices } from './browserDeviceServices';

const auth = initializeAuth(initializeApp(EMULATOR_FIREBASE_OPTIONS), {
  persistence: browserLocalPersistence,
});
const billing = createFakeBilling(browserDeviceServices);

// For the browser console, as in fakeBilling.setBehavior('refuse').
Object.assign(window, { fakeBilling: billing });

const services: AppServices = {
  ...browserDeviceServices,
  ...connectToEmulators(auth, '127.0.0.1'),
  billing,
};

registerRootComponent(() => createElement(App, { services }));
