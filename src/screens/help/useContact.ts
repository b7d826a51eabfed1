import { useState } from 'react';
import { Linking } from 'react-native';

import { buildContactUrl, type ContactMethod } from '../../domain/helpRegion';
import { useAction } from '../../hooks/useAction';

interface Contact {
  openContact(method: ContactMethod, phoneNumber: string): Promise<void>;
  /** The method of the latest attempt, if the device did not open it. */
  failedMethod: ContactMethod | null;
}

/** Opens the phone's dialler or its messages app. */
export function useContact(): Contact {
  const [latestMethod, setLatestMethod] = useState<ContactMethod | null>(null);
  const { runTask, hasFailed } = useAction(
    (method: ContactMethod, phoneNumber: string) => {
      setLatestMethod(method);
      return Linking.openURL(buildContactUrl(method, phoneNumber));
    }
  );
  return {
    openContact: runTask,
    failedMethod: hasFailed ? latestMethod : null,
  };
}
