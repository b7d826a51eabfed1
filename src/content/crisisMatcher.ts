import { countTermMatches } from '../domain/crisis';
import crisisTerms from './crisisTerms.json';

export function countCrisisMatches(text: string): number {
  // An editor checks each of its empty fields when it opens.
  return text === '' ? 0 : countTermMatches(text, crisisTerms);
}
