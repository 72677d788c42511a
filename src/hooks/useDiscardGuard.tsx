import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { Dialog } from '../components/ui/Dialog';

/**
 * Asks before a form with unsaved changes is left by any route: the header
 * button, a swipe or Android's back button. `closeSavedForm` lifts the guard
 * and then calls `leaveScreen`.
 */
export function useDiscardGuard(hasChanges: boolean, leaveScreen: () => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const [isSaved, setIsSaved] = useState(false);
  const handleSaved = useEffectEvent(leaveScreen);

  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    setBlockedAction(data.action)
  );

  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  const discardDialog = blockedAction && (
    <Dialog
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      actions={[
        { label: 'Keep editing' },
        {
          label: 'Discard',
          variant: 'plain',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, isSaved, closeSavedForm: () => setIsSaved(true) };
}
