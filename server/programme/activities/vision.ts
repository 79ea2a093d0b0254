import type { ActivityWords } from './words';

export const VISION: ActivityWords[] = [
  {
    id: 'follow-the-clues',
    title: 'Follow the clues',
    minutes: 10,
    instructions:
      'You don’t have to know what you want to be. The things you already enjoy are clues, so start by collecting a few.',
    steps: [
      'Think back over the last month, in school and out of it.',
      'Find three moments when time went quickly or you felt proud.',
      'Describe each with a doing word, such as making, helping, solving or performing.',
      'Look for what they share. That is your clue.',
    ],
    prompts: [
      'What were your three moments?',
      'What do they have in common?',
      'Where could you do more of that this term?',
    ],
  },
  {
    id: 'four-week-target',
    title: 'A four-week target',
    minutes: 10,
    instructions:
      '“Get better at French” is hard to act on. “Learn 40 food words by the 30th” tells you what to do tonight. Turn one hope into a target you can check.',
    steps: [
      'Choose one subject where you would like to move forward.',
      'Name one skill in it that is up to you, not up to luck or other people.',
      'Give it a number and a date about four weeks away.',
      'Work out what a quarter of it looks like. That is this week’s job.',
    ],
    prompts: [
      'What is your target, with its number and date?',
      'Where are you starting from today?',
      'What will you have done a week from now?',
    ],
  },
  {
    id: 'goal-then-hurdle',
    title: 'The goal and the hurdle',
    minutes: 10,
    instructions:
      'Daydreaming about success feels good, but it rarely gets you moving. It works far better when you also picture what will get in your way.',
    steps: [
      'Pick a goal that is hard but possible this term.',
      'Close your eyes for a minute and picture the best thing about reaching it.',
      'Now picture the habit or feeling of your own that is most likely to stop you.',
      'Make a plan in this shape: “If that happens, then I will…”. Say it to yourself three times.',
    ],
    prompts: [
      'What is your goal, and what is the best thing about reaching it?',
      'What is your main hurdle?',
      'What is your if-then plan?',
    ],
  },
  {
    id: 'whats-it-for',
    title: 'What’s it for?',
    minutes: 10,
    instructions:
      'A topic is easier to stick with when it links to something you care about. The link works best when you find it yourself.',
    steps: [
      'Choose a topic from this week that felt pointless.',
      'Sum it up in one sentence.',
      'List three things you care about, such as a hobby, a person or a problem in the world.',
      'Find one way that the topic, or the skill behind it, could help with one of them.',
    ],
    prompts: [
      'Which topic did you choose?',
      'How could it be useful to you, or to someone you know?',
    ],
  },
  {
    id: 'how-did-you-get-there',
    title: 'How did you get there?',
    minutes: 20,
    instructions:
      'Most people’s paths have more bends than you would guess. Hearing a real one makes your own easier to imagine.',
    steps: [
      'Choose an adult you know and trust, at home or at school.',
      'Ask what they wanted to do at your age, and what happened next.',
      'Ask which choice mattered most, and what went wrong on the way.',
      'Ask what they would try if they were your age now. Thank them.',
    ],
    prompts: [
      'What surprised you about their story?',
      'Which part could be useful for your own next choice?',
    ],
  },
  {
    id: 'two-roads',
    title: 'Two roads there',
    minutes: 20,
    instructions:
      'There is nearly always more than one way into something you would love to do. Mapping two of them takes the pressure off any single test.',
    steps: [
      'Write a job or a field that interests you at the top of a page.',
      'Use your school’s careers library or website to find two ways in, such as a course and an apprenticeship.',
      'Draw each one as a road, marking the subjects and experience it needs.',
      'Circle anything that appears on both roads.',
    ],
    prompts: [
      'What are your two roads?',
      'What do both of them need?',
      'Which of those things could you begin this year?',
    ],
  },
];
