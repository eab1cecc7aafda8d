import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../../../App';
import {
  createFakeServices,
  type FakeOptions,
  type FakeServices,
} from '../../fakes/createFakeServices';
import { createAnalysis } from '../../fakes/records';
import type { StoredData } from '../../fakes/storedData';

const appStateListeners = new Set<(state: string) => void>();

// Every test starts on a Thursday at noon. Time advances only through runUntilIdle.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 7, 12) });
  onlineManager.setOnline(true);
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Runs `action`, then the promises, short timers and renders that follow from it. */
export async function runUntilIdle(action = () => {}) {
  await act(async () => action());
  for (let round = 0; round < 6; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
}

export function advanceTime(durationMs: number) {
  return runUntilIdle(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: FakeServices) {
  render(<App services={services} />);
  await runUntilIdle();
  return services;
}

export function launchApp(options?: FakeOptions) {
  return renderApp(createFakeServices(options));
}

/** Launches as a free user who has used their one analysis. */
export function launchAsFreeUser(data: StoredData = {}) {
  return launchApp({
    data: { analyses: [createAnalysis()], ...data },
    allowance: { freeAnalysesRemaining: 0 },
  });
}

export function launchAsSubscriber(data: StoredData = {}) {
  return launchApp({
    data: { analyses: [createAnalysis()], ...data },
    allowance: { isSubscriber: true },
  });
}

export function restartApp(services: FakeServices) {
  screen.unmount();
  return renderApp(services);
}

/** Presses the visible controls with these accessibility labels, in order. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await runUntilIdle();
  }
}

export function setSwitch(label: string, isOn: boolean) {
  return runUntilIdle(() => fireEvent(screen.getByLabelText(label), 'valueChange', isOn));
}

export function enterText(label: string, text: string) {
  return runUntilIdle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Generates a French Bob from any tab, taking the selfie on the way. */
export function generateHaircut() {
  return pressControls('Hair', /^French Bob/, /^Generate/, 'Take photo');
}

export function setConnected(services: FakeServices, isConnected: boolean) {
  const [listener] = services.connectivity.subscribe.mock.lastCall;
  return runUntilIdle(() => listener(isConnected));
}

export async function leaveAndReturnToApp() {
  for (const state of ['background', 'active'] as const) {
    AppState.currentState = state;
    await runUntilIdle(() => appStateListeners.forEach(listener => listener(state)));
  }
}
