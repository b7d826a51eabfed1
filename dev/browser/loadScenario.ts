import { emptyAllTables } from '../../src/database/emptyAllTables';
import { mergeUserRecords } from '../../src/database/mergeUserRecords';
import { updateSettings } from '../../src/database/repositories/settings';
import type { UserRecords } from '../../src/domain/userRecords';
import type { Services } from '../../src/services/types';
import { createLargeRecords } from '../scenarios/large';
import { createSampleRecords } from '../scenarios/sample';

const SCENARIOS: Record<
  string,
  (now: Date, timeZone: string) => UserRecords | null
> = {
  empty: () => null,
  sample: createSampleRecords,
  large: createLargeRecords,
};

/** Replaces all data with the scenario `name`, and skips the first-run screens. */
export async function loadScenario(
  { database, flagStore, clock }: Services,
  name: string,
  lockEnabled: boolean
): Promise<void> {
  const createRecords = SCENARIOS[name];
  if (!createRecords) {
    const names = Object.keys(SCENARIOS).join(', ');
    throw new Error(`Unknown scenario ${name}: expected one of ${names}`);
  }
  const now = clock.getNow();
  const timestamp = now.toISOString();
  const records = createRecords(now, clock.getTimeZone());

  await database.runWrite(async connection => {
    await emptyAllTables(connection);
    if (records) await mergeUserRecords(connection, records);
    await updateSettings(
      connection,
      {
        disclaimerAcceptedAt: timestamp,
        activePathId: records && 'anger',
        lockEnabled,
      },
      timestamp
    );
  });
  await flagStore.setFlag('isDisclaimerAccepted');
  await flagStore.setFlag('isOnboardingFinished');
}
