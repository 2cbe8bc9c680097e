import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createProductionDependencies } from '@/createProductionDependencies';
import { excludeFromCloudBackup } from '@/services/cloud-backup/excludeFromCloudBackup';
import { registerWidgetTask } from '@/services/widget/registerWidgetTask';

const dependencies = createProductionDependencies();

void preventAutoHideAsync();
excludeFromCloudBackup();
registerWidgetTask(dependencies.keyValueStore, dependencies.clock);
registerRootComponent(() => createElement(App, { dependencies }));
