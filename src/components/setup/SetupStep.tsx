import type { ReactNode } from 'react';

import { useColors } from '../../theme/useColors';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScreenTitle } from '../layout/ScreenTitle';
import { Button, type ButtonProps } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface SetupStepProps {
  stepNumber: number;
  title: string;
  subtitle?: string;
  action: ButtonProps;
  children: ReactNode;
}

const STEP_COUNT = 3;

export function SetupStep({
  stepNumber,
  title,
  subtitle,
  action,
  children,
}: SetupStepProps) {
  const colors = useColors();
  return (
    <Screen
      header={
        <ScreenHeader>
          <ProgressBar
            progress={stepNumber / STEP_COUNT}
            color={colors.user}
            height={8}
          />
          <Text variant="caption" color="neutral">
            {stepNumber} of {STEP_COUNT}
          </Text>
        </ScreenHeader>
      }
      footer={<Button {...action} />}
    >
      <ScreenTitle title={title} subtitle={subtitle} />
      {children}
    </Screen>
  );
}
