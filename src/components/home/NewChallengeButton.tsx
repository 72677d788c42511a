import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';

export function NewChallengeButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Start a new challenge"
      onPress={() => navigation.navigate('Setup', { mode: 'new' })}
    />
  );
}
