import { registerRootComponent } from 'expo';
import { App } from './app';
import { installOfflineSupport } from './platform/offline-support';

registerRootComponent(App);
installOfflineSupport();
