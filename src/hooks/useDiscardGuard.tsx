import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { Dialog } from '../components/ui/Dialog';

/**
 * Asks before a form with unsaved changes is left by any route: the header
 * button, a swipe or Android's back button. `leaveWithoutPrompt` lifts the guard
 * and then calls `leaveScreen`.
 */
export function useDiscardGuard(hasChanges: boolean, leaveScreen: () => void) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );
  const [isLeaving, setIsLeaving] = useState(false);
  const handleLeave = useEffectEvent(leaveScreen);

  usePreventRemove(hasChanges && !isLeaving, ({ data }) =>
    setBlockedAction(data.action)
  );

  useEffect(() => {
    if (isLeaving) handleLeave();
  }, [isLeaving]);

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
  return {
    discardDialog,
    isLeaving,
    leaveWithoutPrompt: () => setIsLeaving(true),
  };
}
