import type { ActivityWords } from './words';

export const EFFORT: ActivityWords[] = [
  {
    id: 'just-five-minutes',
    title: 'Just five minutes',
    minutes: 5,
    instructions:
      'We often wait to feel like working, but the feeling tends to arrive after we begin. Test that on a job you have been putting off.',
    steps: [
      'Pick the job. Guess how bad it will feel, from 1 to 10.',
      'Do the smallest first move, such as opening the book at the right page.',
      'Set a timer for five minutes and work until it rings.',
      'Stop or carry on. Either one is a win.',
    ],
    prompts: [
      'How bad did you expect it to feel, and how bad was it really?',
      'What will your smallest first move be next time?',
    ],
  },
  {
    id: 'pick-your-cue',
    title: 'Pick your cue',
    minutes: 5,
    instructions:
      'You don’t argue with yourself about brushing your teeth, because it always comes at the same point in the day. Give study a point like that.',
    steps: [
      'List three things you do on every school day, such as getting home or finishing a meal.',
      'Choose the one after which you have some time and energy.',
      'Choose a place where you can work. The library or a homework club counts.',
      'Write “After I…, I will study at… for… minutes” and put it where you will see it.',
    ],
    prompts: [
      'What is your sentence?',
      'Everyone misses a day. How will you get going again when you do?',
    ],
  },
  {
    id: 'count-the-tugs',
    title: 'Count the tugs',
    minutes: 20,
    instructions:
      'Each time something tugs at your attention, it takes a while to find your place again. Run a small experiment to see what tugs at yours.',
    steps: [
      'Work as you normally do for eight minutes. Make a tally mark each time your mind leaves the task.',
      'Change one thing. You could move your phone, close a tab or face the other way.',
      'Work for eight more minutes with a new tally.',
      'Compare the two.',
    ],
    prompts: [
      'What were your two tallies?',
      'What tugged at you the most?',
      'What will you change before you next sit down to work?',
    ],
  },
  {
    id: 'hardest-first',
    title: 'Hardest first',
    minutes: 20,
    instructions:
      'The subject you avoid usually gets your most tired minutes, which makes it feel even harder. For one day, give it your best ones.',
    steps: [
      'List today’s work and star the job you least want to do.',
      'Choose a small treat for afterwards.',
      'Spend 15 minutes on the starred job before you touch anything else.',
      'Note where you got to, then enjoy the treat.',
    ],
    prompts: [
      'Which job did you star, and why do you avoid it?',
      'What was different about doing it first?',
    ],
  },
  {
    id: 'one-more-lap',
    title: 'One more lap',
    minutes: 10,
    instructions:
      'The gap between finished and good is often only a few minutes. Take a piece of work that you were about to hand in, and go round once more.',
    steps: [
      'Read the question again and underline exactly what it asks for.',
      'Read your answer slowly, out loud if you can.',
      'Find the weakest part and improve it. Add a reason, an example or a line of working.',
      'Check for the one slip that you make most often.',
    ],
    prompts: [
      'What did you catch or improve?',
      'Which two checks will you make every time from now on?',
    ],
  },
  {
    id: 'set-a-finish-line',
    title: 'Set a finish line',
    minutes: 10,
    instructions:
      'Athletes plan their rest as carefully as their training. Sleep is when your brain files away the day’s learning, so stopping on time is part of the work.',
    steps: [
      'Write down when you get up on a school day. Count back nine hours to find your bedtime.',
      'Count back one more hour. That is your finish line for school work.',
      'Choose something calm, away from a screen, for that last hour.',
      'Pick one part of the weekend to keep completely free.',
    ],
    prompts: [
      'When is your finish line?',
      'How will you wind down?',
      'What will you do if the work isn’t finished in time?',
    ],
  },
];
