import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { readBuildSettings } from '@/platform/buildSettings';
import { AndroidDateTimePicker } from '@/platform/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from '@/platform/dateTimePicker/IosDateTimePicker';
import { getDeviceLocale } from '@/platform/deviceLocale';
import { deviceLocation } from '@/platform/deviceLocation';
import { createHttpGeoService } from '@/platform/httpGeoService';
import { systemLinks } from '@/platform/links';
import { NativeMapView } from '@/platform/map/NativeMapView';
import { systemPrinting } from '@/platform/printing';
import { copyText, shareText } from '@/platform/textSharing';
import type { Services } from '@/services/services';

import { version } from './package.json';

const { apiUrl, contactEmail, appUrl } = readBuildSettings();

const services: Services = {
  appInfo: { version, contactEmail, appUrl },
  storage: AsyncStorage,
  geo: createHttpGeoService(apiUrl),
  location: deviceLocation,
  getLocale: getDeviceLocale,
  links: systemLinks,
  shareText,
  copyText,
  printing: systemPrinting,
  createId: randomUUID,
  hideSplash: SplashScreen.hide,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  MapView: NativeMapView,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
