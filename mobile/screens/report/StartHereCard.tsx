import type { ReactElement } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import HeroCard from '../../components/HeroCard';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useTheme } from '../../hooks/display';
import type { DimensionWords } from './reportWords';
import ScoreOutOfTen from './ScoreOutOfTen';

export default function StartHereCard({
  dimension,
  name,
  score,
  change,
  coaching,
  question,
}: DimensionWords): ReactElement {
  const look = DIMENSION_LOOKS[dimension];
  const { onGradient, pane } = useTheme()[look.hue];

  return (
    <HeroCard
      {...look}
      fill
      eyebrow="Start here"
      title={name}
      subtitle={change}
      detail={coaching}
      trailing={<ScoreOutOfTen score={score} color={onGradient} />}>
      <View className="gap-0.5 rounded-xl p-3" style={{ backgroundColor: pane }}>
        <AppText variant="eyebrow" color={onGradient}>
          Think about
        </AppText>
        <AppText variant="strong" color={onGradient}>
          {question}
        </AppText>
      </View>
    </HeroCard>
  );
}
