import { memo, type ReactElement } from 'react';
import { SCALE, type ScalePoint } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import Icon from '../../components/Icon';
import NumberSquare from '../../components/NumberSquare';
import RadioGroup from '../../components/RadioGroup';
import { CLEAR, withAlpha } from '../../config/theme';
import { useLayout, useTheme } from '../../hooks/display';
import { AGREEMENT } from './agreement';

interface OptionProps {
  point: ScalePoint;
  chosen: boolean;
}

const Option = memo(function Option({ point, chosen }: OptionProps): ReactElement {
  const { short } = useLayout();
  const { amber } = useTheme();
  const highlight = {
    borderColor: amber.gradient[1],
    backgroundColor: withAlpha(amber.gradient[0], 0.14),
  };
  return (
    <Box
      className={`flex-row items-center gap-3 rounded-card border-2 border-line bg-card pl-2.5 pr-3.5 ${short ? 'py-0.5' : 'py-2'}`}
      style={chosen ? highlight : undefined}>
      <NumberSquare number={point} hue={chosen ? 'amber' : undefined} />
      <AppText variant="label" color={chosen ? amber.text : undefined} className="flex-1">
        {AGREEMENT[point]}
      </AppText>
      <Icon name="check-circle" color={chosen ? amber.text : CLEAR} size={24} />
    </Box>
  );
});

interface AgreementScaleProps {
  statement: string;
  value: ScalePoint | undefined;
  onChange: (value: ScalePoint) => void;
}

export default function AgreementScale({
  statement,
  value,
  onChange,
}: AgreementScaleProps): ReactElement {
  // All five must show without scrolling, or the layout would sway the answer.
  const { short } = useLayout();
  return (
    <RadioGroup
      label={statement}
      options={SCALE}
      value={value}
      onChange={onChange}
      labelOf={(point) => AGREEMENT[point]}
      renderOption={(point, chosen) => <Option point={point} chosen={chosen} />}
      className={short ? 'gap-1.5' : 'gap-3'}
      optionClassName="rounded-card"
    />
  );
}
