import { BuddyTrio } from '../characters/BuddyTrio';
import { SceneScreen } from '../scene/SceneScreen';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { HomeHeader } from './HomeHeader';
import { NewChallengeButton } from './NewChallengeButton';

/** Home before the first challenge. */
export function EmptyHome() {
  return (
    <SceneScreen
      layout="overlapped"
      scene={
        <>
          <HomeHeader
            title="Weighmate"
            subtitle="Your buddy is ready when you are."
          />
          <BuddyTrio />
        </>
      }
      footer={<NewChallengeButton />}
    >
      <ListCard>
        <ListRow
          icon="flag"
          tone="success"
          title="Set a goal and a deadline"
          subtitle="Your buddy takes on the same one."
        />
        <ListRow
          icon="footsteps"
          tone="primary"
          title="Play a match every day"
          subtitle="Steps and active calories score a point each."
        />
        <ListRow
          icon="trophy"
          tone="warning"
          title="Meet in the final"
          subtitle="Weight and waist decide it."
        />
      </ListCard>
    </SceneScreen>
  );
}
