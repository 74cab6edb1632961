import type { IconName } from '@/components/Icon';
import type { DeviceLocale } from '@/domain/locale';
import type { DistanceUnit } from '@/domain/units';

export const GUIDE_IDS = ['averageSpeed', 'drivingFaster', 'timeZones'] as const;
export type GuideId = (typeof GUIDE_IDS)[number];

export interface GuideTableData {
  headings: string[];
  /** The first cell names the row. */
  rows: string[][];
  totalRow?: string[];
}

export interface GuideBar {
  label: string;
  minutes: number;
}

export interface GuideSection {
  heading: string;
  paragraphs: string[];
  table?: GuideTableData;
  bars?: GuideBar[];
}

export interface Guide {
  icon: IconName;
  title: string;
  summary: string;
  sections: GuideSection[];
  ruleOfThumb: string;
}

/** A guide calculates its figures with the domain code, in the reader's unit and clock format. */
export interface GuideOptions {
  unit: DistanceUnit;
  locale: DeviceLocale;
}
