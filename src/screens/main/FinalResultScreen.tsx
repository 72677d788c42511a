import { useState } from 'react';

import { ChallengeLinks } from '../../components/home/ChallengeLinks';
import { NewChallengeButton } from '../../components/home/NewChallengeButton';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { FinalWeighIn } from '../../components/result/FinalWeighIn';
import { FinishedResult } from '../../components/result/FinishedResult';
import { ProcessPanel } from '../../components/result/ProcessPanel';
import { formatVerdict } from '../../components/result/resultLabels';
import { ResultLayout } from '../../components/result/ResultLayout';
import { getOccasionLine } from '../../domain/buddy/occasionLine';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { useActiveRecord } from '../../hooks/useStoreValues';
import type { AppScreenProps } from '../../navigation/routes';

export function FinalResultScreen({ route }: AppScreenProps<'FinalResult'>) {
  return (
    <RecordLoader challengeId={route.params.challengeId} title="Final result">
      {record => <ChallengeEnding record={record} />}
    </RecordLoader>
  );
}

function ChallengeEnding({ record }: { record: ChallengeRecord }) {
  const { challenge, finalResult } = record;
  const [wasActiveOnOpen] = useState(challenge.status === 'active');
  const footer = useActiveRecord() === null && <NewChallengeButton />;

  if (challenge.status === 'active') return <FinalWeighIn record={record} />;
  if (finalResult) {
    return (
      <FinishedResult
        record={record}
        result={finalResult}
        isFirstViewing={wasActiveOnOpen}
        footer={footer}
      />
    );
  }
  return (
    <ResultLayout
      record={record}
      title={formatVerdict(record)}
      line={getOccasionLine(challenge, 'abandoned', challenge.deadline)}
      footer={footer}
    >
      <ProcessPanel record={record} />
      <ChallengeLinks challengeId={challenge.id} />
    </ResultLayout>
  );
}
