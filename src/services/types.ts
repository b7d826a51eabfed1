import type { ComponentType } from 'react';

import type { Database } from '../database/database';
import type { LocalDate, LocalTime, Weekday } from '../domain/localDate';
import type { WidgetState } from '../domain/widgetConfig';

export interface Flags {
  isDisclaimerAccepted: boolean;
  isOnboardingFinished: boolean;
}

export interface FlagStore {
  getFlags(): Promise<Flags>;
  setFlag(name: keyof Flags): Promise<void>;
  clearFlags(): Promise<void>;
}

export interface Clock {
  getNow(): Date;
  /** An IANA name, such as `Europe/London`. */
  getTimeZone(): string;
}

export interface DeviceLocale {
  /** An ISO 3166 code, such as `GB`. */
  getRegionCode(): string | null;
  getFirstWeekday(): Weekday;
  uses24HourClock(): boolean;
}

/** `denied` includes a permission that has not been requested yet. */
export type NotificationPermission = 'granted' | 'denied';

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the schedule with one reminder a day at `time`, from `startDate`. */
  scheduleDaily(
    time: LocalTime,
    messages: readonly string[],
    startDate: LocalDate
  ): Promise<void>;
  /** Also dismisses the reminders that were already delivered. */
  cancelAll(): Promise<void>;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the picker's cached copy. The user's own file is untouched. */
  deleteCopy(): Promise<void>;
}

export interface FileTransfer {
  /** Writes `text` to the cache directory and opens the share sheet with it. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes cached files that are at least `minimumAgeMs` old. */
  deleteCachedFiles(minimumAgeMs: number): Promise<void>;
}

export interface WidgetStore {
  /** Stores `state` where the widgets read it, and redraws them. */
  writeState(state: WidgetState): Promise<void>;
  clearState(): Promise<void>;
}

/**
 * `unavailable` means that the device has no passcode or biometrics, and `failed`
 * that the prompt refused the user or could not be shown.
 */
export type AuthenticationResult =
  'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceLock {
  /** Never rejects. Aborting `signal` cancels the prompt, unless iOS already shows it. */
  authenticateUser(
    promptMessage: string,
    signal?: AbortSignal
  ): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher until the returned function is called. */
  enableSwitcherProtection(): () => void;
}

/** The picker is open while it is mounted. */
export interface TimePickerProps {
  time: LocalTime;
  label: string;
  onChange: (time: LocalTime) => void;
  onClose: () => void;
}

/** Everything that the app needs from the device. Creating a service does no I/O. */
export interface Services {
  database: Database;
  flagStore: FlagStore;
  clock: Clock;
  deviceLocale: DeviceLocale;
  notifier: Notifier;
  fileTransfer: FileTransfer;
  widgetStore: WidgetStore;
  deviceLock: DeviceLock;
  TimePicker: ComponentType<TimePickerProps>;
}
