import '@expo/metro-runtime';
import { registerApp } from '@/registerApp';

import { devServices } from './devServices';

registerApp(devServices);
