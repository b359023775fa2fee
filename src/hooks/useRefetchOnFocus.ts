import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

/** A tab stays mounted, so its queries would otherwise not refetch when the user returns to it. */
export function useRefetchOnFocus(refetch: (options: { cancelRefetch: boolean }) => unknown): void {
  // `cancelRefetch: false` joins the request that the query itself starts on mount.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
}
