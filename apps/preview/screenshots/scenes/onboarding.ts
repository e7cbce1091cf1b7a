import type { Scene } from '../scene';

export const scenes: Scene[] = [{ name: 'welcome', isMain: true, isFirstLaunch: true }];
