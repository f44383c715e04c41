import './global.css';
import './web/styles.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/core/App';
import { createBrowserAdapters } from './web/adapters/createBrowserAdapters';

const adapters = createBrowserAdapters();

registerRootComponent(() => createElement(App, { adapters }));
