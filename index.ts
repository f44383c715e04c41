import './src/platform/native/polyfills';
import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/core/App';
import { runBackgroundFetch } from './src/core/runBackgroundFetch';
import { registerBackgroundFetch } from './src/platform/native/backgroundFetch';
import { createNativeAdapters } from './src/platform/native/createNativeAdapters';

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
registerBackgroundFetch(() => runBackgroundFetch(adapters)).catch(
  adapters.crashReports.reportError,
);
