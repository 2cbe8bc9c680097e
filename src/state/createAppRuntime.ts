import { createRepositories, type Repositories } from '@/data/repositories/createRepositories';

import type { AppDependencies } from './AppDependencies';
import { type AppStores, createAppStores } from './createAppStores';

export interface AppRuntime {
  dependencies: AppDependencies;
  repositories: Repositories;
  stores: AppStores;
}

export async function createAppRuntime(dependencies: AppDependencies): Promise<AppRuntime> {
  const repositories = createRepositories(dependencies.openDatabase);
  return { dependencies, repositories, stores: await createAppStores(dependencies, repositories) };
}
