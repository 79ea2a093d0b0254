import type { ReactElement } from 'react';
import { SCALE, type ScalePoint } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Gradient from '../../components/Gradient';
import RadioGroup from '../../components/RadioGroup';
import { WHITE } from '../../config/theme';

const CONFIDENCE: Record<ScalePoint, string> = {
  1: 'Lost',
  2: 'Shaky',
  3: 'Getting there',
  4: 'Fairly sure',
  5: 'Could teach it',
};

interface ConfidencePickerProps {
  value: ScalePoint;
  onChange: (confidence: ScalePoint) => void;
}

export default function ConfidencePicker({ value, onChange }: ConfidencePickerProps): ReactElement {
  return (
    <Box className="gap-2">
      <AppText variant="eyebrow" muted aria-hidden>
        Confidence: {CONFIDENCE[value]}
      </AppText>
      <RadioGroup
        label="Confidence"
        options={SCALE}
        value={value}
        onChange={onChange}
        labelOf={(point) => `${point}: ${CONFIDENCE[point]}`}
        className="flex-row gap-2"
        optionClassName="flex-1 rounded-xl"
        renderOption={(point, chosen) => (
          <Gradient
            hue={chosen ? 'cyan' : undefined}
            className="min-h-12 items-center justify-center rounded-xl bg-well">
            <AppText variant="label" color={chosen ? WHITE : undefined}>
              {point}
            </AppText>
          </Gradient>
        )}
      />
    </Box>
  );
}
