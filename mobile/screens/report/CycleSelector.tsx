import { useRef, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Gradient from '../../components/Gradient';
import RadioGroup from '../../components/RadioGroup';
import { WHITE } from '../../config/theme';
import { useStudent } from '../../stores/context';
import { selectorLabel } from './reportWords';

interface CycleSelectorProps {
  reports: Report[];
  shown: Report;
  onChange: (report: Report) => void;
}

export default function CycleSelector({
  reports,
  shown,
  onChange,
}: CycleSelectorProps): ReactElement {
  const { clock } = useStudent();
  const labelOf = (report: Report): string => selectorLabel(report, reports, clock);
  const strip = useRef<ScrollView>(null);
  // A link or a reload may name a cycle that starts out of sight.
  const revealShown = (width: number): void =>
    strip.current?.scrollTo({
      x: ((reports.indexOf(shown) - 0.5) * width) / reports.length,
      animated: false,
    });

  return (
    <Box className="shrink overflow-hidden rounded-2xl bg-well">
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={revealShown}
        contentContainerClassName="grow">
        <RadioGroup
          label="Cycle"
          options={reports}
          value={shown}
          onChange={onChange}
          labelOf={labelOf}
          className="grow flex-row p-1"
          optionClassName="grow rounded-xl"
          renderOption={(report, chosen) => (
            <Gradient
              hue={chosen ? 'violet' : undefined}
              className="min-h-11 min-w-24 items-center justify-center rounded-xl px-4">
              <AppText variant="strong" color={chosen ? WHITE : undefined}>
                {labelOf(report)}
              </AppText>
            </Gradient>
          )}
        />
      </ScrollView>
    </Box>
  );
}
