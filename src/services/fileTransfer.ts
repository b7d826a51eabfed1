import type { FileTransfer } from './types';

// TODO: placeholder.
export const fileTransfer = {} as FileTransfer;
