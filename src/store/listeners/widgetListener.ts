import type { StartListening } from '../store';

// TODO: placeholder.
export function startWidgetListener(_startListening: StartListening): void {}
