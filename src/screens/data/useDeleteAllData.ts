import { hideToast } from '../../hooks/toast';
import { api } from '../../store/api';
import { crisisCardDismissed } from '../../store/crisisCardSlice';
import {
  useClearFlagsMutation,
  useDeleteStoredDataMutation,
} from '../../store/dataApi';
import { useAppDispatch } from '../../store/hooks';

/** Returns `deleteAllData`, which ends at the disclaimer or rejects with the screens still mounted. */
export function useDeleteAllData(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [deleteStoredData] = useDeleteStoredDataMutation();
  const [clearFlags] = useClearFlagsMutation();

  return async () => {
    // The retry toast of a failed autosave could write its text back.
    hideToast();
    await deleteStoredData().unwrap();
    dispatch(crisisCardDismissed());
    await clearFlags().unwrap();
    // Drops cache keys such as search words. It unmounts every screen, so it
    // follows the last step that can need a retry.
    dispatch(api.util.resetApiState());
  };
}
