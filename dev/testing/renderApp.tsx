import { act, fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/src/services/ServicesContext';

import { createTestServices, type TestServices } from './createTestServices';

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Renders the whole app at `url` under Jest's fake timers and waits for its launch. */
export async function renderApp(url = '/', services = createTestServices()): Promise<TestServices> {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

/** Runs `action`, then the promises and renders that follow from it. */
export async function runAndSettle(action: () => void): Promise<void> {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await advanceTime(0);
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await runAndSettle(() => fireEvent.press(control));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await runAndSettle(() => [...appStateListeners].forEach((listener) => listener(status)));
}

export function isScreenKeptAwake(): boolean {
  const countCalls = (mockedFunction: () => Promise<void>): number =>
    jest.mocked(mockedFunction).mock.calls.length;
  return countCalls(activateKeepAwakeAsync) > countCalls(deactivateKeepAwake);
}
