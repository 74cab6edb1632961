import type { BusinessInfo, Coordinate } from '@thereby/contract';

export interface BusinessQuery extends Coordinate {
  name: string;
}

export abstract class BusinessDirectory {
  /** Resolves to `undefined` when no business near the position has that name. */
  abstract findBusiness(query: BusinessQuery): Promise<BusinessInfo | undefined>;
}
