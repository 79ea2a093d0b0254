import type { ActivityWords } from './words';

export const SYSTEMS: ActivityWords[] = [
  {
    id: 'empty-your-head',
    title: 'Empty your head',
    minutes: 10,
    instructions:
      'Trying to remember every job is tiring, and things still slip. Put them all in one place and let the list do the worrying.',
    steps: [
      'For three minutes, write down every school job you can think of.',
      'Go through your timetable, your bag and your messages for any that you missed.',
      'Put each job in your Planner, with the day it is due.',
      'Choose the one that you will do first.',
    ],
    prompts: [
      'What did you find that you had forgotten?',
      'At what moment each day will you check your list?',
    ],
  },
  {
    id: 'week-ahead',
    title: 'The week ahead',
    minutes: 10,
    instructions:
      'The day that something is due is rarely the best day to do it. A weekly look ahead lets you move work to where there is room.',
    steps: [
      'Open your Calendar and look at the next seven days.',
      'Note the times that are already taken by clubs, family or a job.',
      'Give each piece of work a doing day, at least one day before it is due.',
      'Leave one evening empty for surprises.',
    ],
    prompts: [
      'Which day looked busiest, and what did you move?',
      'When will you look ahead each week?',
    ],
  },
  {
    id: 'beat-your-guess',
    title: 'How long, really?',
    minutes: 20,
    instructions:
      'Most people think that jobs will be quicker than they are. Once you know how far out your guesses run, you can make plans that fit.',
    steps: [
      'Choose a short piece of homework.',
      'Before you begin, write down how many minutes you think it will take.',
      'Time yourself at your normal pace. Include finding your things.',
      'Compare the two numbers, and use the gap to correct your guess for your next job.',
    ],
    prompts: [
      'What was your guess, and what was the real time?',
      'What had you left out of your guess?',
      'How long will you allow for your next job?',
    ],
  },
  {
    id: 'launch-pad',
    title: 'Build a launch pad',
    minutes: 5,
    instructions:
      'Mornings are a bad time to remember things. A launch pad is one spot where everything for tomorrow waits for you.',
    steps: [
      'Choose a spot that you pass on your way out. If you sleep in more than one home, use a pocket of your bag.',
      'Read tomorrow’s timetable, one lesson at a time.',
      'Put what each lesson needs on the launch pad.',
      'Leave a note on top for anything that has to wait until morning.',
    ],
    prompts: [
      'Where is your launch pad?',
      'What do you forget most often, and on which day do you need it?',
    ],
  },
  {
    id: 'thirty-second-find',
    title: 'The 30-second find',
    minutes: 15,
    instructions:
      'Notes only help if you can find them. They don’t need to be pretty. Sort out one subject until any topic is half a minute away.',
    steps: [
      'Gather every book, sheet and file for one subject.',
      'Group them by topic, and label each group.',
      'Write a contents list. Mark anything that is missing.',
      'Pick a topic with your eyes shut, and time how long it takes to find.',
    ],
    prompts: [
      'What is missing, and who could you get it from?',
      'Where will the next loose sheet go?',
    ],
  },
  {
    id: 'start-at-the-deadline',
    title: 'Start at the deadline',
    minutes: 15,
    instructions:
      'A big project feels far away until suddenly it isn’t. Planning from the end shows you when you really need to begin.',
    steps: [
      'Choose a project or test that is at least two weeks away. Write its date at the bottom of a page.',
      'Ask “What has to be done just before that?” and write it above. Keep going until you reach today.',
      'Split any step that would take more than one sitting.',
      'Give each step a date, leaving two spare days, and add the first three to your Planner.',
    ],
    prompts: [
      'What are your steps and their dates?',
      'Which step is most likely to run late?',
      'What can you do today?',
    ],
  },
];
