import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeServices } from './src/native/native-services';
import { App } from './src/shell/app';

// The app hides the splash screen once it has read its stored state.
void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
