import type { ReactElement } from 'react';
import { DIMENSION_NAMES, type Dimension } from '@fivefold/core/dimensions';
import { DIMENSION_LOOKS, type Look } from '../config/looks';
import { useTheme } from '../hooks/display';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import RadioGroup from './RadioGroup';

interface ChipLook extends Partial<Look> {
  label: string;
}

export const dimensionChip = (dimension: Dimension): ChipLook => ({
  label: DIMENSION_NAMES[dimension],
  ...DIMENSION_LOOKS[dimension],
});

function Chip({ label, hue, icon, chosen }: ChipLook & { chosen: boolean }): ReactElement {
  const theme = useTheme();
  const colours = hue && theme[hue];
  const [ground, text] = chosen
    ? [colours?.gradient[0] ?? theme.ink, colours?.onGradient ?? theme.page]
    : [colours?.tint ?? theme.well, colours?.text ?? theme.ink];
  return (
    <Gradient
      hue={chosen ? hue : undefined}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-xl px-3"
      style={{ backgroundColor: ground }}>
      {icon && <Icon name={chosen ? 'check' : icon} color={text} size={17} />}
      <AppText variant="strong" color={text} className="shrink">
        {label}
      </AppText>
    </Gradient>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  chipOf: (option: Value) => ChipLook;
}

export default function ChipGroup<Value>({
  chipOf,
  ...group
}: ChipGroupProps<Value>): ReactElement {
  return (
    <RadioGroup
      {...group}
      labelOf={(option) => chipOf(option).label}
      renderOption={(option, chosen) => <Chip {...chipOf(option)} chosen={chosen} />}
      className="flex-row flex-wrap gap-2"
      optionClassName="max-w-full rounded-xl"
    />
  );
}
