import type { ActivityWords } from './words';

export const ATTITUDE: ActivityWords[] = [
  {
    id: 'words-for-a-friend',
    title: 'Words for a friend',
    minutes: 10,
    instructions:
      'We say things to ourselves that we would never say to a friend. Fair, kind words make it easier to try again. If harsh thoughts keep coming back, tell an adult you trust.',
    steps: [
      'Think of a small setback at school, and what you told yourself about it.',
      'Imagine that the same thing happened to a good friend.',
      'Write them a short message that is both kind and true.',
      'Read it again with your own name at the top.',
    ],
    prompts: [
      'What did you write to your friend?',
      'Which line will you keep for the next time something goes wrong?',
    ],
  },
  {
    id: 'one-good-question',
    title: 'One good question',
    minutes: 5,
    instructions:
      '“I don’t get it” is hard to say and hard to answer. A question that you have prepared is easier for both of you.',
    steps: [
      'Find something that you are stuck on.',
      'Go through it until you reach the last step that makes sense.',
      'Finish these lines: “I understand… I tried… I get lost when…”.',
      'Choose who to ask, and when. After the lesson or in a note is fine.',
    ],
    prompts: [
      'What is your question?',
      'Who will you ask, and when?',
      'Once you have asked: what did you find out?',
    ],
  },
  {
    id: 'feedback-into-action',
    title: 'Feedback into action',
    minutes: 15,
    instructions:
      'A comment on your work is a tip for next time, but only if you turn it into something that you can do.',
    steps: [
      'Find three recent comments from teachers. Cover up the marks.',
      'Rewrite each as an instruction. “Needs more detail” might become “Give an example for each point”.',
      'Choose the one that would help in the most subjects.',
      'Use it now to improve one paragraph or answer.',
    ],
    prompts: [
      'What are your three instructions?',
      'What changed in the work that you improved?',
      'Which piece of work will you use it on next?',
    ],
  },
  {
    id: 'steady-your-nerves',
    title: 'Steady your nerves',
    minutes: 5,
    instructions:
      'A racing heart before a test is your body getting ready. Practise a short routine on a calm day, so that it is there when you need it.',
    steps: [
      'Put both feet on the floor and let your shoulders drop.',
      'Breathe in gently for a count of four and out for six. Do this five times.',
      'Tell yourself something true and useful, such as “I can take this one question at a time”.',
      'Picture turning over the paper and finding a question you can start.',
    ],
    prompts: [
      'How do you first notice that you are nervous?',
      'What will you tell yourself?',
      'When could you use this next?',
    ],
  },
  {
    id: 'proof-you-can',
    title: 'Proof that you can',
    minutes: 10,
    instructions:
      'Once something is easy, we forget that it was ever hard. Your own past is the best evidence that you can learn the next thing.',
    steps: [
      'List three things that you can do now but once could not. Games, sport and languages all count.',
      'Choose the one that was hardest, and remember how the beginning felt.',
      'Write down what you did to improve, and who helped.',
      'Put something that you find hard today beside it, and look for a method to borrow.',
    ],
    prompts: [
      'What did you once find hard, and how did you get better?',
      'How could the same method help with what is hard now?',
    ],
  },
  {
    id: 'one-step-harder',
    title: 'One step harder',
    minutes: 15,
    instructions:
      'If you always get everything right, the work may have stopped teaching you much. Go looking for a problem that might beat you.',
    steps: [
      'Find a question a level above your usual ones, such as an extension task.',
      'Give it ten minutes. Keep all your rough work, even the dead ends.',
      'When you stall, try another way in: draw it, or solve an easier version.',
      'Check a worked answer or ask a teacher, and see how far you got.',
    ],
    prompts: [
      'What did you try when you got stuck?',
      'What do you know now that an easy question would not have taught you?',
    ],
  },
];
