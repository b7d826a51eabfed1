import type { Clock, Notifier } from './types';

// TODO: placeholder.
export function createNotifier(_clock: Clock): Notifier {
  return {} as Notifier;
}
