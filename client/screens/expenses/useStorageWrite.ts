import { useStorageFailureToast } from "./useStorageFailureToast";

/** Returns a function that resolves with whether `write` succeeded, and tells the driver if it did not. */
export function useStorageWrite(): (write: Promise<void>) => Promise<boolean> {
  const showFailure = useStorageFailureToast();
  return (write) =>
    write.then(
      () => true,
      () => {
        showFailure();
        return false;
      },
    );
}
