import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';
import { App } from './src/root/App';

void preventAutoHideAsync();

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
