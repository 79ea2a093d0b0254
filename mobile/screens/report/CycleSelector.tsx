import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Report } from '@fivefold/core/shapes/questionnaire';
import AppText from '../../components/AppText';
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
    <View className="shrink overflow-hidden rounded-2xl bg-well">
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
          optionClassName="min-h-11 min-w-24 grow items-center justify-center rounded-xl px-4"
          renderOption={(report, chosen) => (
            <>
              {chosen && <Gradient hue="violet" className="absolute inset-0 rounded-xl" />}
              <AppText variant="strong" color={chosen ? WHITE : undefined}>
                {labelOf(report)}
              </AppText>
            </>
          )}
        />
      </ScrollView>
    </View>
  );
}
