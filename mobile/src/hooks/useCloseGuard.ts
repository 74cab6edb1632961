import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface CloseGuard {
  /** The user tried to leave with unsaved changes. */
  isConfirming: boolean;
  cancelClose: () => void;
  /** Closes this editor without asking. */
  closeEditor: () => void;
}

/** Intercepts Back, the swipe gesture and a press on the active tab while there are changes. */
export function useCloseGuard(hasUnsavedChanges: boolean): CloseGuard {
  const navigation = useNavigation();
  const route = useRoute();
  const [status, setStatus] = useState<'editing' | 'confirming' | 'closing'>('editing');

  usePreventRemove(hasUnsavedChanges && status !== 'closing', () => setStatus('confirming'));

  // An editor stays under a newer one only to keep its unsaved changes.
  useEffect(
    () =>
      navigation.addListener('state', ({ data }) => {
        const isCovered = data.state.routes.at(-1)?.key !== route.key;
        if (isCovered && !hasUnsavedChanges) setStatus('closing');
      }),
    [navigation, route.key, hasUnsavedChanges],
  );

  // In an effect, so that the guard is already off. `target` pops this route, not the top one.
  useEffect(() => {
    if (status === 'closing')
      navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }));
  }, [status, navigation]);

  return {
    isConfirming: status === 'confirming',
    cancelClose: () => setStatus('editing'),
    closeEditor: () => setStatus('closing'),
  };
}
