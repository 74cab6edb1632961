import {
  StackActions,
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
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
  const routeKey = useRoute().key;
  const stackKey = useNavigationState((state) => state.key);
  const isCovered = useNavigationState((state) =>
    state.routes.slice(0, -1).some((route) => route.key === routeKey),
  );
  const [status, setStatus] = useState<'editing' | 'confirming' | 'closing'>('editing');
  // An editor stays under a newer one only to keep its unsaved changes.
  const shouldClose = status === 'closing' || (isCovered && !hasUnsavedChanges);

  usePreventRemove(hasUnsavedChanges && !shouldClose, () => setStatus('confirming'));

  // In an effect, so that the guard above is already off.
  useEffect(() => {
    if (shouldClose)
      navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stackKey });
  }, [shouldClose, navigation, routeKey, stackKey]);

  return {
    isConfirming: status === 'confirming',
    cancelClose: () => setStatus('editing'),
    closeEditor: () => setStatus('closing'),
  };
}
