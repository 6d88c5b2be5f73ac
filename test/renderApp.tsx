import { render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { FakeHtmlPreview } from '../dev/fakes/FakeHtmlPreview';
import { FakeTimePicker } from '../dev/fakes/FakeTimePicker';
import { createFakeDevice, type FakeDevice } from '../dev/fakes/nodeDevice';
import { App } from '../src/root/App';

/** Creates a fake phone with the operating system of the current Jest preset. */
export function createPresetDevice() {
  return createFakeDevice(Platform.OS === 'ios' ? 'ios' : 'android');
}

export function createAppElement(device: FakeDevice) {
  return <App adapters={{ ...device, views: { TimePicker: FakeTimePicker, HtmlPreview: FakeHtmlPreview } }} />;
}

export function setWindowWidth(width: number) {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } });
}

beforeEach(() => setWindowWidth(390));

/** Launches the app on `device` and waits for its first screen. */
export async function renderApp(device: FakeDevice) {
  render(createAppElement(device));
  await screen.findAllByRole('heading');
}

export async function restartApp(device: FakeDevice) {
  screen.unmount();
  await renderApp(device);
}
