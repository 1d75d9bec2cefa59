import 'react-native-gesture-handler/jestSetup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { hideToast } from '@/components/toast';
import { setServices } from '@/services/registry';

import { resetMicrophone } from './audioMock';
import { mockApi } from './mockApi';
import { createFakeServices } from './services';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-audio', () => require('./audioMock'));
jest.mock('expo-image-picker', () => require('./imagePickerMock'));
// FlashList renders no item until it has measured a native layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: require('react-native').FlatList,
  useFlashListContext: jest.fn(),
}));

configure({ asyncUtilTimeout: 5000 });

// A pending garbage-collection timer would keep Jest from exiting.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeEach(async () => {
  setServices(createFakeServices());
  mockApi.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  hideToast();
  resetMicrophone();
  await AsyncStorage.clear();
});
