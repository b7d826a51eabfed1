import { useEffect, useRef } from 'react';

type CloseHandler = (isSaved: boolean) => void;

/**
 * Limits `onClose` to one call while mounted. A save can end after the user has left,
 * and a late call would close the screen or Android activity that is then on top.
 */
export function useCloseOnce(onClose: CloseHandler): CloseHandler {
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  return isSaved => {
    if (!isOpenRef.current) return;
    isOpenRef.current = false;
    onClose(isSaved);
  };
}
