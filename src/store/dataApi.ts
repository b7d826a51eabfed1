import { emptyAllTables } from '../database/emptyAllTables';
import { readExportDocument } from '../database/readExportDocument';
import { restoreExport } from '../database/restoreExport';
import type { ExportContent } from '../domain/exportFormat';
import { serialiseExport } from '../domain/exportSerialiser';
import { api, TAG_TYPES } from './api';
import { getSaveTime } from './getSaveTime';
import { createQueryFn, createWriteFn } from './queryFn';

export const dataApi = api.injectEndpoints({
  endpoints: build => ({
    exportData: build.mutation<void, void>({
      queryFn: createQueryFn(async ({ database, clock, fileTransfer }) => {
        const { timestamp, localDate } = getSaveTime(clock);
        const content = await database.runRead(connection =>
          readExportDocument(connection, timestamp)
        );
        for (const { fileName, text } of serialiseExport(content, localDate)) {
          await fileTransfer.shareFile(fileName, text);
        }
      }),
    }),
    restoreData: build.mutation<void, ExportContent>({
      queryFn: createWriteFn((connection, content, { timestamp }) =>
        restoreExport(connection, content, timestamp)
      ),
      invalidatesTags: TAG_TYPES,
    }),
    /** Every step is idempotent, so a retry repeats all of them. */
    deleteStoredData: build.mutation<void, void>({
      queryFn: createQueryFn(async services => {
        await services.database.runWrite(emptyAllTables);
        await services.notifier.cancelAll();
        await services.widgetStore.clearState();
        await services.fileTransfer.deleteCachedFiles(0);
      }),
      // A failure invalidates too, so no screen keeps showing deleted records.
      invalidatesTags: TAG_TYPES,
    }),
    clearFlags: build.mutation<void, void>({
      queryFn: createQueryFn(({ flagStore }) => flagStore.clearFlags()),
    }),
  }),
});

export const {
  useExportDataMutation,
  useRestoreDataMutation,
  useDeleteStoredDataMutation,
  useClearFlagsMutation,
} = dataApi;
