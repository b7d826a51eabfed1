import { createAction } from '@reduxjs/toolkit';

/** Dispatched once startup succeeds, and on each return to the foreground. */
export const appActivated = createAction('app/activated');
