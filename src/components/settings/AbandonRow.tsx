import { useState } from 'react';

import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

interface AbandonRowProps {
  onAbandoned: () => void;
}

export function AbandonRow({ onAbandoned }: AbandonRowProps) {
  const { abandonChallenge } = useActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [handleAbandon, isAbandoning] = useAsyncAction(async () => {
    await abandonChallenge();
    onAbandoned();
  }, 'Couldn’t abandon the challenge');

  return (
    <>
      <ListRow
        icon="flag"
        tone="neutral"
        title="Abandon challenge"
        subtitle={isAbandoning ? 'Wrapping up…' : 'It stays in your History.'}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Abandon this challenge?"
          message="It ends today with no final match and can’t be resumed. Your entries stay in History."
          actions={[
            { label: 'Abandon', variant: 'danger', onPress: handleAbandon },
            CANCEL_ACTION,
          ]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
