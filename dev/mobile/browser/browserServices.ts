import type { DeviceServices } from '@/services/deviceServices';

import { DatePicker } from './DatePicker';
import { files } from './files';
import { speech } from './speech';

export const browserServices: DeviceServices = {
  DatePicker,
  files,
  speech,
  // A browser cannot set WebSocket headers, so its socket is always a guest's.
  openSocket: (url) => new WebSocket(url),
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  system: {
    openSettings: async () => alert("On a phone, this opens the app's system settings."),
    openUrl: async (url) => open(url, '_blank', 'noopener'),
    shareText: async (message) => prompt('On a phone, this opens the share sheet with:', message),
    setAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
  },
};
