import { type ComponentType, createContext, useContext } from 'react';

import type { DeviceLocale } from '@/domain/locale';

import type { AppInfo } from './appInfo';
import type { DateTimePickerProps } from './dateTimePicker';
import type { GeoService } from './geoService';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewComponent } from './mapView';
import type { PrintService } from './printing';
import type { KeyValueStorage } from './storage';

/** All that the app needs from outside itself. An entry point supplies it. */
export interface Services {
  appInfo: AppInfo;
  storage: KeyValueStorage;
  geo: GeoService;
  location: LocationService;
  getLocale: () => DeviceLocale;
  links: LinkService;
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
  printing: PrintService;
  /** Returns a random UUID. */
  createId: () => string;
  hideSplash: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: MapViewComponent;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
