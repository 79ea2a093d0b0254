import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SCALE, type ScalePoint } from '@fivefold/core/limits';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import NumberSquare from '../../components/NumberSquare';
import RadioGroup from '../../components/RadioGroup';
import { withAlpha } from '../../config/theme';
import { useTheme } from '../../hooks/display';
import { AGREEMENT } from './agreement';

interface OptionProps {
  point: ScalePoint;
  chosen: boolean;
}

const Option = memo(function Option({ point, chosen }: OptionProps): ReactElement {
  const { amber } = useTheme();
  const highlight = {
    borderColor: amber.gradient[1],
    backgroundColor: withAlpha(amber.gradient[0], 0.14),
  };
  return (
    <View
      className="min-h-14 flex-row items-center gap-3 rounded-card border-2 border-line bg-card py-1.5 pl-2.5 pr-3.5"
      style={chosen && highlight}>
      <NumberSquare number={point} hue={chosen ? 'amber' : undefined} />
      <AppText variant="label" color={chosen ? amber.text : undefined} className="flex-1">
        {AGREEMENT[point]}
      </AppText>
      {chosen && <Icon name="check-circle" color={amber.text} size={24} />}
    </View>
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
  return (
    <RadioGroup
      label={statement}
      options={SCALE}
      value={value}
      onChange={onChange}
      labelOf={(point) => AGREEMENT[point]}
      renderOption={(point, chosen) => <Option point={point} chosen={chosen} />}
      className="gap-3"
      optionClassName="rounded-card"
    />
  );
}
