import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { type AppServices, setServices } from '@/services/registry';

/** Starts the app on the `services` that an entry point supplies. */
export function registerApp(services: AppServices): void {
  setServices(services);
  registerRootComponent(App);
}
