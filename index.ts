import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createProductionDependencies } from '@/createProductionDependencies';

const dependencies = createProductionDependencies();

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
