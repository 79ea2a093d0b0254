import type { ReactElement } from 'react';
import AppText from '../../components/AppText';

interface ScoreOutOfTenProps {
  score: number;
  color: string;
}

export default function ScoreOutOfTen({ score, color }: ScoreOutOfTenProps): ReactElement {
  return (
    <AppText variant="statement" color={color}>
      {score}
      <AppText variant="strong" color={color}>
        /10
      </AppText>
    </AppText>
  );
}
