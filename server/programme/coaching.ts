import type { Dimension, PerDimension } from '@fivefold/core/dimensions';

export interface Coaching {
  text: string;
  question: string;
  activityId: string;
}

type Band = '1-4' | '5-6' | '7-8' | '9-10';

// Each text must stand alone: any dimension can be a student's lowest or strongest.
const COACHING: PerDimension<Record<Band, Coaching>> = {
  V: {
    '1-4': {
      text: 'This term it may be hard to see what all the work is for, and lots of people feel that way. You don’t need a life plan. Start by noticing what you enjoy, because goals grow from there.',
      question: 'When did you last get so interested in something that you forgot the time?',
      activityId: 'follow-the-clues',
    },
    '5-6': {
      text: 'You have some ideas about what you want, but they don’t often shape your week yet. Pick one and shrink it to a target you could reach in a month. A goal that is close pulls harder than one far away.',
      question: 'What would you like to be able to do a month from today?',
      activityId: 'four-week-target',
    },
    '7-8': {
      text: 'You usually know what you are working towards, and why. The next step is to plan for the days when you don’t feel like it. Name the thing most likely to get in your way, and decide now what you will do about it.',
      question: 'What most often comes between you and your goal?',
      activityId: 'goal-then-hurdle',
    },
    '9-10': {
      text: 'Your goals are guiding your choices this term, and you keep an eye on how they are going. Leave room for surprises too. Knowing a second way to get there makes a good plan safer.',
      question: 'If your first choice vanished, which part of it would you most want to keep?',
      activityId: 'two-roads',
    },
  },
  E: {
    '1-4': {
      text: 'Getting down to work has been hard this term, and there can be good reasons for that. Starting is usually the worst part, so make the start tiny. Five minutes today counts for more than a big promise about tomorrow.',
      question: 'What is usually going on just before you put work off?',
      activityId: 'just-five-minutes',
    },
    '5-6': {
      text: 'On some days you work well, and on others it slips away from you. A fixed time and place means you don’t have to wait for the right mood. Tie your study to something you already do every day.',
      question: 'What is different about the days when you do get started?',
      activityId: 'pick-your-cue',
    },
    '7-8': {
      text: 'You put in steady work most weeks, and that adds up. Now look at where the time goes. Giving your freshest minutes to the job you like least often makes the biggest difference.',
      question: 'Which subject only gets the energy you have left over?',
      activityId: 'hardest-first',
    },
    '9-10': {
      text: 'You have worked hard this term, even when the work was dull. To keep that going, protect your sleep and your time off. Your brain stores what you have learned while you rest.',
      question: 'How do you know when you have done enough for one day?',
      activityId: 'set-a-finish-line',
    },
  },
  S: {
    '1-4': {
      text: 'You may be carrying a lot in your head, so deadlines can take you by surprise. Being organised is a few small habits that anyone can pick up. Begin by getting every job out of your head and into one place.',
      question: 'What last caught you out, and where could you have written it down?',
      activityId: 'empty-your-head',
    },
    '5-6': {
      text: 'You stay on top of things in a quiet week, but a busy one can knock you off track. A short look ahead, on the same day each week, shows you the pile-ups while there is still time to move things.',
      question: 'Which day of your week tends to feel the most rushed?',
      activityId: 'week-ahead',
    },
    '7-8': {
      text: 'You mostly know what is due and where your things are. Your plans will work even better once you know how long jobs really take. Nearly everyone guesses too low, so check your guess against a clock.',
      question: 'Which kind of homework always takes longer than you expect?',
      activityId: 'beat-your-guess',
    },
    '9-10': {
      text: 'Your routines are doing the remembering for you, which leaves your mind free to learn. Try them on something bigger, such as a project or a set of exams. Keep the plan simple, and leave a spare day for things going wrong.',
      question: 'Which of your routines helps the most, and which could you drop?',
      activityId: 'start-at-the-deadline',
    },
  },
  P: {
    '1-4': {
      text: 'Testing yourself hasn’t been a big part of your term so far. Reading notes feels safe, but pulling facts out of your memory is what makes them stay. Try it on one small topic, and expect it to feel tricky at first.',
      question: 'How could you tell that you know something before the day of the test?',
      activityId: 'blank-page',
    },
    '5-6': {
      text: 'You test yourself some of the time, which is a good base. The same minutes do more for you when they are spread out. Come back to a topic just as you are starting to forget it.',
      question: 'What did you learn a month ago that you haven’t looked at since?',
      activityId: 'three-short-visits',
    },
    '7-8': {
      text: 'You often revise in ways that work, such as quizzing yourself and going back to old topics. Your wrong answers are now the most useful thing you own. Work out why each one happened, then try it again.',
      question: 'Which kind of mistake costs you the most marks?',
      activityId: 'mistake-detective',
    },
    '9-10': {
      text: 'You practise from memory, spread it out and face the hard topics. Stretch yourself by jumbling different kinds of question together. Then you have to choose the method as well as use it, just as in a real test.',
      question: 'Could you still spot the right method if nobody told you the topic?',
      activityId: 'shuffle-the-pack',
    },
  },
  A: {
    '1-4': {
      text: 'Setbacks may have felt heavy this term. A mark tells you about one piece of work on one day, and nothing about your worth. Speak to yourself as you would to a friend, and tell an adult you trust if school often feels too much.',
      question: 'Who could you talk to after a hard day?',
      activityId: 'words-for-a-friend',
    },
    '5-6': {
      text: 'Sometimes you bounce back quickly, and sometimes being stuck knocks your confidence. Everyone gets stuck when they learn something new. Asking one clear question is often the fastest way to get moving again.',
      question: 'What would you ask if you knew that nobody would judge you?',
      activityId: 'one-good-question',
    },
    '7-8': {
      text: 'You usually pick yourself up and have another go. You can get even more from a setback by turning each comment on your work into one thing to do. Then use it while it is still fresh.',
      question: 'Which piece of advice have you been given more than once?',
      activityId: 'feedback-into-action',
    },
    '9-10': {
      text: 'This term you have treated mistakes as part of learning, and found help when you needed it. That gives you room to take a risk. Choose something you might not manage first time, and see what it teaches you.',
      question: 'Where have you been playing it safe?',
      activityId: 'one-step-harder',
    },
  },
};

function bandOf(score: number): Band {
  if (score <= 4) return '1-4';
  if (score <= 6) return '5-6';
  return score <= 8 ? '7-8' : '9-10';
}

export function coachingFor(dimension: Dimension, score: number): Coaching {
  return COACHING[dimension][bandOf(score)];
}
