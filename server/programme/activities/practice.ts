import type { ActivityWords } from './words';

export const PRACTICE: ActivityWords[] = [
  {
    id: 'blank-page',
    title: 'The blank page',
    minutes: 10,
    instructions:
      'Every time you pull something out of your memory, it gets easier to find again. If this feels hard, it is working.',
    steps: [
      'Choose one lesson from this week and put your notes away.',
      'For five minutes, write or draw everything you can remember.',
      'Open your notes. Add what you missed in another colour.',
      'Turn the page over and try to recall just those missed parts.',
    ],
    prompts: [
      'What did you remember well?',
      'What had you missed or muddled?',
      'When will you try this topic again?',
    ],
  },
  {
    id: 'three-short-visits',
    title: 'Three short visits',
    minutes: 10,
    instructions:
      'Three ten-minute visits to a topic last longer in your memory than one half-hour. A little forgetting in between is what makes it work.',
    steps: [
      'Choose a topic that you will be tested on. Write five questions about it.',
      'Answer them from memory and keep your score. That was visit one.',
      'Add the topic to Revision, with how confident you feel.',
      'Answer the same questions on the next two days that Revision brings it back.',
    ],
    prompts: ['What are your five questions?', 'What did you score on each visit?'],
  },
  {
    id: 'cards-that-work',
    title: 'Cards that work',
    minutes: 15,
    instructions:
      'Flashcards help when they make you think before you flip. Make a small pack, and spend your time on the cards you get wrong.',
    steps: [
      'Cut or tear paper into eight cards.',
      'Put one question on the front of each, and a short answer on the back.',
      'Say each answer before you turn the card. Sort them into “got it” and “not yet”.',
      'Repeat the “not yet” pile until it is empty. Keep the pack for another day.',
    ],
    prompts: [
      'Which card took the most tries?',
      'What picture, rhyme or example could help it stick?',
    ],
  },
  {
    id: 'teach-the-chair',
    title: 'Teach the chair',
    minutes: 10,
    instructions:
      'It is easy to feel that you understand something until you have to explain it. An empty chair makes a very patient pupil.',
    steps: [
      'Choose an idea that has a how or a why in it.',
      'Explain it out loud, without notes, as if to a nine-year-old. Give one example.',
      'After each sentence, imagine the chair asking “But why?”.',
      'Look up the place where you got stuck, then explain it again.',
    ],
    prompts: [
      'Where did your explanation wobble?',
      'What is your best version, in two or three sentences?',
    ],
  },
  {
    id: 'mistake-detective',
    title: 'Mistake detective',
    minutes: 20,
    instructions:
      'Lost marks usually follow a pattern, and each pattern has its own cure. Find yours.',
    steps: [
      'Take a marked test or piece of homework.',
      'Label each lost mark: didn’t know it, misread it, made a slip or ran out of time.',
      'Count the labels to find your main suspect.',
      'Cover the corrections and redo two of those questions from scratch.',
    ],
    prompts: [
      'Which label came up most?',
      'How did your second tries go?',
      'What will you do in your next test to catch that mistake?',
    ],
  },
  {
    id: 'shuffle-the-pack',
    title: 'Shuffle the pack',
    minutes: 20,
    instructions:
      'In a textbook, the heading tells you which method to use. In a test, nothing does. Mixing questions up trains you to choose.',
    steps: [
      'Choose three topics from one subject that are easy to confuse.',
      'Copy two questions from each onto slips of paper, without their headings.',
      'Shuffle them. For each one, say which method it needs and why, then answer it.',
      'Mark your choice of method as well as your answer.',
    ],
    prompts: [
      'Which two kinds of question were hardest to tell apart?',
      'What clue in the question shows the difference?',
    ],
  },
];
