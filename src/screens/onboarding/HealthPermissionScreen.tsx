import {
  BuddyCharacter,
  UserCharacter,
} from '../../components/characters/Character';
import { Row } from '../../components/layout/Row';
import { ScreenTitle } from '../../components/layout/ScreenTitle';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useActions, useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCharacterHeight } from '../../hooks/useCharacterHeight';

export function HealthPermissionScreen() {
  const { displayName } = useServices().healthSource;
  const height = useCharacterHeight();
  const [handleContinue, isRequesting] = useAsyncAction(
    useActions().completeOnboarding,
    'Couldn’t save your answer'
  );

  return (
    <SceneScreen
      layout="expanded"
      scene={
        <Row justify="space-evenly">
          <UserCharacter stage={1} height={height} />
          <BuddyCharacter
            buddyId="beginner"
            stage={1}
            pose="push"
            height={height}
          />
        </Row>
      }
      footer={
        <Button
          label="Continue"
          isBusy={isRequesting}
          onPress={handleContinue}
        />
      }
    >
      <ScreenTitle
        title="Let your steps count"
        subtitle={`Weighmate reads three things from ${displayName} to score your daily match.`}
        align="center"
      />
      <ListCard>
        <ListRow
          icon="footsteps"
          tone="primary"
          title="Steps"
          subtitle="One point for walking more."
        />
        <ListRow
          icon="flame"
          tone="warning"
          title="Active calories"
          subtitle="One point for burning more."
        />
        <ListRow
          icon="map"
          tone="success"
          title="Walking distance"
          subtitle="Added up for the finish line."
        />
      </ListCard>
      <Text variant="small" color="neutral" align="center">
        Nothing is written or uploaded. If you say no, everything else still
        works.
      </Text>
    </SceneScreen>
  );
}
