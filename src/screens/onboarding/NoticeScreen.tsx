import { useNavigation } from '@react-navigation/native';

import { BuddyTrio } from '../../components/characters/BuddyTrio';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function NoticeScreen() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const updateSettings = useAppStore('settings', state => state.updateSettings);

  const [handleAccept] = useAsyncAction(async () => {
    await updateSettings({ disclaimerAcceptedAt: clock.getNow().getTime() });
    navigation.navigate('HealthPermission');
  }, 'Couldn’t save your answer');

  return (
    <SceneScreen
      layout="expanded"
      scene={<BuddyTrio />}
      footer={<Button label="I understand" onPress={handleAccept} />}
    >
      <ScreenTitle
        title="Weighmate"
        subtitle="Same goal. Same deadline. One friendly rival."
        variant="hero"
        align="center"
      />
      <ListCard>
        <ListRow
          icon="medkit"
          tone="warning"
          title="Not a medical device"
          subtitle="If you have health concerns, talk to a doctor before you start."
        />
        <ListRow
          icon="scale"
          tone="primary"
          title="One number a day"
          subtitle="No food diary, no account."
        />
        <ListRow
          icon="lock-closed"
          tone="success"
          title="Stays on your phone"
          subtitle="Your body data is never uploaded."
        />
      </ListCard>
    </SceneScreen>
  );
}
