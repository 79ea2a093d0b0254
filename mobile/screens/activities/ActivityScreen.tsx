import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useDeferredValue, type ReactElement } from 'react';
import { DIMENSION_NAMES } from '@fivefold/core/dimensions';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Button from '../../components/Button';
import HeroCard from '../../components/HeroCard';
import MissingItem from '../../components/MissingItem';
import NumberSquare from '../../components/NumberSquare';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import { DIMENSION_LOOKS } from '../../config/looks';
import type { StudentParams } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { editTask } from '../../stores/editor';
import { useRow } from '../../stores/useRecords';
import ActivityFooter from './ActivityFooter';
import ReflectionField from './ReflectionField';

export default function ActivityScreen({
  route,
}: NativeStackScreenProps<StudentParams, 'Activity'>): ReactElement {
  const go = useGo();
  const activity = useRow('activities', route.params.id);
  // The fields start out of sight, so the screen opens without waiting for them.
  const fieldsDue = useDeferredValue(true, false);
  if (!activity) return <MissingItem title="Activity" section="Activities" />;

  const { id, dimension, title, minutes, instructions, steps, prompts } = activity;
  const look = DIMENSION_LOOKS[dimension];
  return (
    <Screen key={id} long footer={<ActivityFooter id={id} />}>
      <ScreenHeader
        eyebrow={DIMENSION_NAMES[dimension]}
        title={title}
        onBack={() => go.back('Activities')}
      />
      <HeroCard
        {...look}
        eyebrow="Time needed"
        title={`About ${minutes} minutes`}
        detail={instructions}>
        <Button
          label="Add to Planner"
          kind="hero"
          hue={look.hue}
          icon="calendar-plus"
          onPress={() => editTask({ title, dimension })}
        />
      </HeroCard>
      <Box>
        <SectionTitle title="What to do" />
        <RowCard>
          {steps.map((step, index) => (
            <Box key={step} className="flex-row items-center gap-3 py-3">
              <NumberSquare number={index + 1} />
              <AppText className="flex-1">{step}</AppText>
            </Box>
          ))}
        </RowCard>
      </Box>
      <Box>
        <SectionTitle title="Your reflections" />
        <AppText variant="caption" muted>
          Fivefold shows these only to you. Teachers don’t see them, so if you need help, tell an
          adult you trust.
        </AppText>
      </Box>
      {fieldsDue &&
        prompts.map((prompt, index) => (
          <ReflectionField key={prompt} activity={activity} prompt={prompt} index={index} />
        ))}
    </Screen>
  );
}
