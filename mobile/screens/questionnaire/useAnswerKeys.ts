import { useNavigation } from '@react-navigation/native';
import { SCALE, type ScalePoint } from '@fivefold/core/limits';
import { usePageEvent } from '../../hooks/usePageEvent';

/** 1 to 5 answer, and Enter goes on, unless the key was meant for something else. */
export function useAnswerKeys(
  onChoose: (point: ScalePoint) => void,
  onNext: (() => void) | undefined,
): void {
  const navigation = useNavigation();
  usePageEvent('keydown', (event) => {
    const target = event.target as Element;
    if (event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (!navigation.isFocused() || target.closest('[role=dialog]')) return;

    const point = SCALE.find((candidate) => String(candidate) === event.key);
    if (point) onChoose(point);
    if (event.key === 'Enter' && onNext && !target.closest('button:not([role=radio]), a')) {
      // Otherwise the option that has the focus would take this Enter as its own.
      event.preventDefault();
      onNext();
    }
  });
}
