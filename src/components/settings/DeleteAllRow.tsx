import { useState } from 'react';

import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Field } from '../forms/Field';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

interface DeleteAllDialogProps {
  onConfirm: () => void;
  onClose: () => void;
}

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllRow() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [handleDelete] = useAsyncAction(
    useActions().deleteAllData,
    'Couldn’t delete all your data'
  );
  return (
    <>
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete all data"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDialog
          onConfirm={handleDelete}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function DeleteAllDialog({ onConfirm, onClose }: DeleteAllDialogProps) {
  const [text, setText] = useState('');
  const isConfirmed =
    text.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;
  return (
    <Dialog
      title="Delete all data?"
      message="Every challenge, entry and setting is erased for good. This doesn’t cancel a subscription."
      actions={[
        {
          label: 'Delete everything',
          variant: 'danger',
          isDisabled: !isConfirmed,
          onPress: onConfirm,
        },
        CANCEL_ACTION,
      ]}
      onClose={onClose}
    >
      <Field
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        onChangeText={setText}
        autoCapitalize="characters"
      />
    </Dialog>
  );
}
