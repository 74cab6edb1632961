import type { DistanceUnit } from '@/domain/units';

export const UNIT_TITLES: Record<DistanceUnit, string> = { mi: 'Miles', km: 'Kilometres' };
