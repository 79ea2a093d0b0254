import type { ReactElement } from 'react';
import Button from '../../components/Button';
import FigureStrip from '../../components/FigureStrip';
import HeroCard from '../../components/HeroCard';
import SectionTitle from '../../components/SectionTitle';
import { useLayout } from '../../hooks/display';
import { useGo } from '../../navigation/useGo';
import { useStudent } from '../../stores/context';
import { useQuestionnaire } from '../../stores/questionnaire';
import { useToday } from '../../stores/time';
import { cycleWords } from './cycleWords';

export default function CycleCard(): ReactElement {
  const go = useGo();
  const { wide } = useLayout();
  const { figures, action, ...card } = cycleWords(
    useQuestionnaire(),
    useStudent().clock,
    useToday(),
  );

  return (
    <>
      {wide && <SectionTitle title="This cycle" />}
      <HeroCard {...card} fill>
        {figures && <FigureStrip hue={card.hue} figures={figures} />}
        {action && (
          <Button
            label={action.label}
            kind="hero"
            hue={card.hue}
            onward
            onPress={() =>
              action.leadsTo === 'Report' ? go.to('Report') : go.open('Questionnaire')
            }
          />
        )}
      </HeroCard>
    </>
  );
}
