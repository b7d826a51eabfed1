import { createCrisisMatcher, type CrisisMatcher } from '../domain/crisis';
import crisisTerms from './crisisTerms.json';

let matcher: CrisisMatcher | undefined;

/** Builds the matcher on the first non-empty `text`, so an empty field costs nothing. */
export function countCrisisMatches(text: string): number {
  if (text === '') return 0;
  matcher ??= createCrisisMatcher(crisisTerms);
  return matcher.countMatches(text);
}
