import type { ReactElement } from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';

interface ThinkAboutProps {
  question: string;
  ground: string;
  accent: string;
  color?: string;
}

export default function ThinkAbout({
  question,
  ground,
  accent,
  color,
}: ThinkAboutProps): ReactElement {
  return (
    <Box className="gap-0.5 rounded-xl p-3" style={{ backgroundColor: ground }}>
      <AppText variant="eyebrow" color={accent}>
        Think about
      </AppText>
      <AppText variant="strong" color={color}>
        {question}
      </AppText>
    </Box>
  );
}
