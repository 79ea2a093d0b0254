import type { ReactElement } from 'react';
import { shortDate, timeOfDay } from '@fivefold/core/dateWords';
import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import IconSquare from '../../components/IconSquare';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { QUESTIONNAIRE_LOOK } from '../../config/looks';
import { useStudent } from '../../stores/context';
import { minutesToFinish, type Sitting } from '../../stores/questionnaire';

interface OpeningStepProps {
  sitting: Sitting;
  onStart: () => void;
  onClose: () => void;
}

export default function OpeningStep({ sitting, onStart, onClose }: OpeningStepProps): ReactElement {
  const { clock } = useStudent();
  const { number, closesAt } = sitting.cycle;
  const deadline = `${timeOfDay(clock.wallTime(closesAt))} on ${shortDate(clock.lastDayBefore(closesAt))}`;

  return (
    <Screen footer={<Button label="Start" onward onPress={onStart} />}>
      <ScreenHeader eyebrow={`Cycle ${number}`} title="Before you start" onBack={onClose} />
      <HeroCard
        {...QUESTIONNAIRE_LOOK}
        eyebrow={`${sitting.items.length} statements`}
        title="How is this term going?"
        detail={`Say how much you agree with each one, and get your own report straight away. You have until ${deadline}.`}
      />
      <RowCard>
        <ListRow
          leading={<IconSquare hue="blue" icon="clock-outline" />}
          title={`About ${minutesToFinish(sitting)} minutes`}
          detail="Every answer is saved as you go, so you can stop and come back."
        />
        <ListRow
          leading={<IconSquare hue="pink" icon="heart-outline" />}
          title="No right or wrong answers"
          detail="This isn’t a test. Go by what you really do, not what you think you should do."
        />
        <ListRow
          leading={<IconSquare hue="violet" icon="eye-outline" />}
          title="Who sees your results"
          detail="You, and the staff who run the programme at your school. Other students never do."
        />
      </RowCard>
    </Screen>
  );
}
