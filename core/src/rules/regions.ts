import { splitSearchWords } from './searchText';

/** Drops the administrative wording of an ISO 3166-2 name: "Bristol, City of" gives "Bristol". */
export function shortenRegionName(region: string): string {
  return region.replace(/^city of |, (city of|county|the)$|-(teukbyeol|gwangyeok)\w+$/gi, '');
}

/** Equal for spellings of one region that differ in case, accents, punctuation or "City". */
export function getRegionKey(region: string): string {
  return splitSearchWords(shortenRegionName(region))
    .join(' ')
    .replace(/ city$/, '');
}
