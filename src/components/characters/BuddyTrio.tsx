import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { BuddyCharacter } from './Character';

export function BuddyTrio() {
  const window = useWindowDimensions();
  const height = Math.min(window.width * 0.62, window.height * 0.29);
  const sideHeight = height * 0.78;
  const sideStyle = {
    marginHorizontal: -height * 0.12,
    marginBottom: height * 0.11,
  };

  return (
    <View
      accessible
      role="img"
      aria-label="Mochi, Biscuit and Dash"
      style={styles.group}
    >
      <View style={sideStyle}>
        <BuddyCharacter
          buddyId="beginner"
          stage={1}
          height={sideHeight}
          facesRight
        />
      </View>
      <View style={styles.front}>
        <BuddyCharacter
          buddyId="standard"
          stage={2}
          pose="celebrate"
          height={height}
        />
      </View>
      <View style={sideStyle}>
        <BuddyCharacter buddyId="advanced" stage={3} height={sideHeight} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingBottom: SPACING.xs,
  },
  front: { zIndex: 1 },
});
