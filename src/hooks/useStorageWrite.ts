import { useMutation } from '@tanstack/react-query';
import { describeErrorCode } from '../utils/describeError';

interface StorageWrite {
  /** After a double tap, the writes run in sequence, and `onSuccess` runs once. */
  runWrite(write: () => Promise<void>, onSuccess?: () => void): void;
  errorMessage: string | null;
}

/** Runs a store's write to the phone's storage, and describes its failure. */
export function useStorageWrite(): StorageWrite {
  const { mutate, isError } = useMutation({
    mutationFn: (write: () => Promise<void>) => write(),
    scope: { id: 'storageWrite' },
  });
  return {
    runWrite: (write, onSuccess) =>
      mutate(write, { onSuccess: () => onSuccess?.() }),
    errorMessage: isError ? describeErrorCode('storage_full') : null,
  };
}
