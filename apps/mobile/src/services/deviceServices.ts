import { DatePicker } from './DatePicker';
import { files } from './files';
import { secureStorage } from './secureStorage';
import { openSocket } from './socket';
import { speech } from './speech';
import { system } from './system';

/** The services that run on any phone, in Expo Go too, and that a browser cannot run. */
export const deviceServices = { DatePicker, files, openSocket, secureStorage, speech, system };

export type DeviceServices = typeof deviceServices;
