import { useState } from 'react';

import { findByDate } from '../../domain/calendar';
import type { WaistEntry, WeightEntry } from '../../domain/challenge/types';
import { formatCm, formatKg } from '../../domain/quantityText';
import { useActions } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatDate } from '../../utils/dateText';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/Toast';

interface DeleteEntryButtonProps {
  entry: WeightEntry;
  waistEntries: WaistEntry[];
  onDeleted: () => void;
}

export function DeleteEntryButton({
  entry,
  waistEntries,
  onDeleted,
}: DeleteEntryButtonProps) {
  const { deleteEntry } = useActions();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const waistEntry = findByDate(waistEntries, entry.date);
  const waistText = waistEntry ? ` and ${formatCm(waistEntry.waistCm)}` : '';

  const [handleDelete] = useAsyncAction(async () => {
    await deleteEntry(entry.date);
    showToast({ title: 'Entry deleted' });
    onDeleted();
  }, 'Couldn’t delete your entry');

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete entry"
        color="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title="Delete this entry?"
          message={`${formatKg(entry.weightKg)}${waistText} will be removed from ${formatDate(entry.date)}.`}
          actions={[
            { label: 'Delete', variant: 'danger', onPress: handleDelete },
            CANCEL_ACTION,
          ]}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
