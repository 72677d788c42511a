import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserAvatar } from '../characters/Avatar';
import { UserCharacter } from '../characters/Character';
import { FurColorPicker } from '../setup/FurColorPicker';
import { Dialog } from '../ui/Dialog';
import { ListRow } from '../ui/ListRow';

const TITLE = 'Your character';

export function CharacterRow() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="paw"
        tone="primary"
        title={TITLE}
        trailing={<UserAvatar size={34} />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          title={TITLE}
          actions={[{ label: 'Done' }]}
          onClose={() => setIsDialogOpen(false)}
        >
          <View style={styles.preview}>
            <UserCharacter stage={2} height={170} />
          </View>
          <FurColorPicker />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
});
