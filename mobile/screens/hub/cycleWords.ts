import { shortDate, timeOfDay } from '@fivefold/core/dateWords';
import { daysBetween, type Day, type SchoolClock } from '@fivefold/core/schoolClock';
import type { Cycle } from '@fivefold/core/shapes/questionnaire';
import { plural } from '@fivefold/core/text';
import type { Figure } from '../../components/FigureStrip';
import { QUESTIONNAIRE_LOOK, type Look } from '../../config/looks';
import { minutesToFinish, type QuestionnaireState, type Sitting } from '../../stores/questionnaire';

interface CycleWords extends Look {
  eyebrow: string;
  title: string;
  detail?: string;
  figures?: Figure[];
  action?: { label: string; leadsTo: 'Questionnaire' | 'Report' };
}

export function nextCycleWords(next: Cycle | null, clock: SchoolClock, today: Day): string {
  if (!next) return 'Your school will tell you when the next one opens.';
  const day = clock.dayOf(next.opensAt);
  const when =
    day === today ? `today at ${timeOfDay(clock.wallTime(next.opensAt))}` : `on ${shortDate(day)}`;
  return `The next one opens ${when}.`;
}

/** What the Hub's cycle card says, in each of its states. */
export function cycleWords(
  { open, unsent, next }: QuestionnaireState,
  clock: SchoolClock,
  today: Day,
): CycleWords {
  if (open?.report) {
    return {
      hue: 'green',
      icon: 'check-circle',
      eyebrow: `Cycle ${open.cycle.number}`,
      title: 'Questionnaire submitted',
      detail: 'Thank you. Your report shows what is going well and where to start.',
      action: { label: 'Read your report', leadsTo: 'Report' },
    };
  }
  if (open) return openWords(open, clock, today);

  const kept =
    unsent &&
    `Cycle ${unsent.cycle.number} closed before you submitted. We have kept your ${plural(unsent.answered, 'answer')} in case your school reopens it. `;
  return {
    hue: 'cyan',
    icon: 'clock-outline',
    eyebrow: 'Questionnaire',
    title: 'No open cycle',
    detail: `${kept ?? ''}${nextCycleWords(next, clock, today)}`,
  };
}

function openWords(sitting: Sitting, clock: SchoolClock, today: Day): CycleWords {
  const { cycle, items, answered } = sitting;
  const lastDay = clock.lastDayBefore(cycle.closesAt);
  const daysLeft = daysBetween(today, lastDay);
  const ready = answered === items.length;
  const closingTime = timeOfDay(clock.wallTime(cycle.closesAt));
  const carryOn = answered > 0 ? 'Carry on' : 'Start the questionnaire';

  return {
    ...QUESTIONNAIRE_LOOK,
    eyebrow: `Cycle ${cycle.number}`,
    title:
      daysLeft > 0
        ? `Questionnaire open until\u00a0${shortDate(lastDay)}`
        : `Questionnaire closes today at\u00a0${closingTime}`,
    figures: [
      { value: `${answered}/${items.length}`, label: 'answered' },
      ready
        ? { value: 'Ready', label: 'to send' }
        : { value: `${minutesToFinish(sitting)} min`, label: 'to finish' },
      daysLeft > 0
        ? { value: plural(daysLeft, 'day'), label: 'left' }
        : { value: 'Today', label: 'last day' },
    ],
    action: { label: ready ? 'Check and send' : carryOn, leadsTo: 'Questionnaire' },
  };
}
