import type { StartListening } from '../store';

// TODO: placeholder.
export function startReminderListener(_startListening: StartListening): void {}
