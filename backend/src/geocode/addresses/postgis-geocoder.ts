import type { GeocodeResponse } from '@thereby/contract';
import groupBy from 'lodash/groupBy';

import { removeUnit } from './address-keys';
import type { GeocodeRepository, Locality } from './geocode.repository';
import {
  type Interpretation,
  listInterpretations,
  listRewrites,
  listSubjects,
} from './interpretations';
import {
  createPostcodeScope,
  createRegionScope,
  createTownScopes,
  type Scope,
  WORLD_SCOPE,
} from './scopes';
import { listMatches, listSearches, type Match, selectBestMatch } from './searches';
import { isMappedInTown } from './town-membership';
import { formatStreetLine } from '../../common/address-format';
import { getDistanceMeters } from '../../common/geometry';
import type { Geocoder } from '../geocoder';
import { isInRegion, toTownLocation, type Town, type TownIndex } from '../towns/town-index';

const MAX_TOWNS_PER_NAME = 40;
const MAX_POSTCODE_TO_TOWN_METERS = 30_000;

/** An interpretation with the towns and the postcode that its area turned out to name. */
interface ResolvedInterpretation extends Interpretation {
  towns: Town[];
  postcode?: Locality;
}

function isNearPostcode(town: Town, postcode: Locality): boolean {
  return getDistanceMeters(town, postcode) <= MAX_POSTCODE_TO_TOWN_METERS;
}

/** Searches in two stages, each on its own index: the town or postcode, then what is in it. */
export class PostgisGeocoder implements Geocoder {
  constructor(
    private readonly repository: GeocodeRepository,
    private readonly townIndex: TownIndex,
  ) {}

  async findLocation(text: string): Promise<GeocodeResponse | undefined> {
    const interpretations = await this.resolveAreas(text);
    let location =
      this.findAreaLocation(interpretations) ?? (await this.findSubjectLocation(interpretations));
    for (const rewrite of listRewrites(text)) {
      location ??= await this.findSubjectLocation(await this.resolveAreas(rewrite));
    }
    return location;
  }

  private async resolveAreas(text: string): Promise<ResolvedInterpretation[]> {
    const interpretations = listInterpretations(text);
    const keys = interpretations.flatMap(({ areaTokens, postcodeKey }) =>
      areaTokens
        .map((_token, index) => areaTokens.slice(0, index + 1).join(' '))
        .concat(postcodeKey ?? []),
    );
    const localities = await this.repository.findLocalities([...new Set(keys)]);
    const mappedTowns = localities.flatMap((locality): Town[] => {
      const { name, key, postcode } = locality;
      if (!name || postcode) return [];
      const { region } = this.townIndex.getLocalTown(locality);
      return [{ ...locality, name, keys: [key], region }];
    });

    return interpretations.map((interpretation) => {
      const { areaTokens, postcodeKey } = interpretation;
      const towns = this.townIndex.matchTowns(areaTokens, mappedTowns).slice(0, MAX_TOWNS_PER_NAME);
      const postcode = localities.find(
        (locality) =>
          locality.postcode &&
          locality.key === postcodeKey &&
          this.isPostcodeInArea(locality, areaTokens, towns),
      );
      return { ...interpretation, towns, postcode };
    });
  }

  private isPostcodeInArea(postcode: Locality, areaTokens: string[], towns: Town[]): boolean {
    return (
      areaTokens.length === 0 ||
      isInRegion(this.townIndex.getLocalTown(postcode), areaTokens.join(' ')) ||
      towns.some((town) => isNearPostcode(town, postcode))
    );
  }

  /** Resolves a query that names only a town or a postcode. */
  private findAreaLocation(interpretations: ResolvedInterpretation[]): GeocodeResponse | undefined {
    for (const { subjectTokens, towns, postcode, startsWithPostcode } of interpretations) {
      if (subjectTokens.length > 0) continue;
      if (postcode) {
        const { name, region } = this.townIndex.getLocalTown(postcode);
        const label = `${postcode.postcode}, ${postcode.name ?? name}, ${region.label}`;
        return { lat: postcode.lat, lon: postcode.lon, label };
      }
      // An unknown number before a name is a house number: "1200 Granville" is not in France.
      if (towns[0] && !startsWithPostcode) return toTownLocation(towns[0]);
    }
    return undefined;
  }

  private async findSubjectLocation(
    interpretations: ResolvedInterpretation[],
  ): Promise<GeocodeResponse | undefined> {
    const searches = interpretations.flatMap((interpretation) =>
      this.listScopes(interpretation).flatMap((scope) =>
        listSubjects(interpretation.subjectTokens).flatMap((subject) =>
          listSearches(subject, scope, interpretation.postcodeKey),
        ),
      ),
    );
    const entries = await this.repository.findEntries(searches.map(({ lookup }) => lookup));
    const entriesByLookup = groupBy(entries, 'lookupIndex');
    const match = selectBestMatch(
      searches.flatMap((search, index) => listMatches(search, entriesByLookup[index] ?? [])),
    );
    return match && this.toLocation(match);
  }

  private listScopes({
    areaTokens,
    towns,
    postcode,
    postcodeKey,
  }: ResolvedInterpretation): Scope[] {
    const areaKey = areaTokens.join(' ');
    const townScopes = createTownScopes(
      towns.filter((town) => !postcode || isNearPostcode(town, postcode)),
      this.townIndex,
    );
    if (areaKey && !this.townIndex.isRegionKey(areaKey)) return townScopes;
    if (postcodeKey) return postcode ? [...townScopes, createPostcodeScope(postcode)] : townScopes;
    return [...townScopes, areaKey ? createRegionScope(areaKey, this.townIndex) : WORLD_SCOPE];
  }

  /** The label names the town that the entry is mapped in, even where the query named another. */
  private toLocation({ entry, search: { scope } }: Match): GeocodeResponse {
    const town = scope.town ?? this.townIndex.getLocalTown(entry);
    const townName = isMappedInTown(entry, town)
      ? town.name
      : (entry.municipality ?? entry.city ?? town.name);
    const houseNumber = entry.houseNumber && removeUnit(entry.houseNumber).trim();
    const streetLine = formatStreetLine(entry.name, houseNumber, town.region);
    return {
      lat: entry.lat,
      lon: entry.lon,
      label: `${streetLine}, ${townName}, ${town.region.label}`,
    };
  }
}
