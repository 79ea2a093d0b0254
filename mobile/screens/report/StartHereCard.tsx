import type { ReactElement } from 'react';
import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import TextLink from '../../components/TextLink';
import { DIMENSION_LOOKS } from '../../config/looks';
import { useTheme } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import type { DimensionWords } from './reportWords';
import ScoreOutOfTen from './ScoreOutOfTen';
import ThinkAbout from './ThinkAbout';

export default function StartHereCard({
  dimension,
  name,
  score,
  change,
  coaching,
  question,
  suggestion,
}: DimensionWords): ReactElement {
  const go = useGo();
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
      <ThinkAbout question={question} ground={pane} accent={onGradient} color={onGradient} />
      <Button
        label={`Try: ${suggestion.title}`}
        kind="hero"
        hue={look.hue}
        onward
        onPress={() => go.open('Activity', { id: suggestion.activityId })}
      />
      <TextLink
        label={`${name} activities`}
        color={onGradient}
        onward
        className="-my-2 self-center"
        onPress={() => go.to('Activities', { dimension })}
      />
    </HeroCard>
  );
}
