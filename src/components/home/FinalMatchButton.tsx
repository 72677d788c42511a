import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { Button } from '../ui/Button';

interface FinalMatchButtonProps {
  challengeId: string;
}

/** Also opens the final match by itself, the first time that Home has focus. */
export function FinalMatchButton({ challengeId }: FinalMatchButtonProps) {
  const navigation = useNavigation();
  const hasOpenedRef = useRef(false);

  const openFinalMatch = useCallback(() => {
    hasOpenedRef.current = true;
    navigation.navigate('FinalResult', { challengeId });
  }, [challengeId, navigation]);

  useFocusEffect(
    useCallback(() => {
      if (!hasOpenedRef.current) openFinalMatch();
    }, [openFinalMatch])
  );

  return (
    <Button
      label="Go to the final match"
      icon="trophy"
      onPress={openFinalMatch}
    />
  );
}
