import './global.css';
import './web/styles.css';
import './web/layout/layout.css';
import './web/configureZod';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from './src/core/AppRoot';
import { createBrowserAdapters } from './web/adapters/createBrowserAdapters';
import { BROWSER_SHELL } from './web/browserShell';
import { preparePage } from './web/preparePage';

const adapters = createBrowserAdapters();

preparePage();
registerRootComponent(() => createElement(AppRoot, { adapters, shell: BROWSER_SHELL }));
