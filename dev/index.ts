import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { installNativeApiStandIns } from './browser/installNativeApiStandIns';
import { launchPreview } from './browser/launchPreview';
import { Preview } from './browser/Preview';

installNativeApiStandIns();
const launch = launchPreview(new URLSearchParams(window.location.search));

registerRootComponent(() => createElement(Preview, { launch }));
