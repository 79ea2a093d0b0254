import { markRead, sendComment } from '@fivefold/server/assignments/comments';
import { markAnswers } from '@fivefold/server/assignments/homework';
import { assignHomework } from '@fivefold/server/assignments/setting';
import type { Student } from '@fivefold/server/auth/sessions';
import type { Queries } from '@fivefold/server/database/connection';
import { at } from './dates';

const HOMEWORK = [
  {
    title: 'Cell biology check',
    dueIn: 2,
    given: ['nucleus', 'Mitochondria'],
    questions: {
      'Which part of a cell holds its genetic material?': 'Nucleus',
      'In which parts of a cell does aerobic respiration happen?': 'Mitochondria',
      'What is a plant’s cell wall made of?': 'Cellulose',
      'Which green pigment absorbs light for photosynthesis?': 'Chlorophyll',
      'What do we call the diffusion of water through a membrane?': 'Osmosis',
      'How many chromosomes are in a human body cell?': '46',
    },
  },
  {
    title: 'Ratio and proportion',
    dueIn: 6,
    given: [],
    questions: {
      'Write 12:18 in its simplest form.': '2:3',
      'Write 3/5 as a decimal.': '0.6',
      'Share 40 in the ratio 3:5. What is the larger share?': '25',
      'What is 15% of 80?': '12',
    },
  },
  {
    title: 'Macbeth, Act 1',
    dueIn: -5,
    given: ['Duncan', 'Cawdor', 'Macduff'],
    questions: {
      'Who is King of Scotland when the play begins?': 'Duncan',
      'After the battle, Macbeth is made Thane of where?': 'Cawdor',
      'Who is with Macbeth when he first meets the witches?': 'Banquo',
    },
  },
];

export async function seedAssignments(
  db: Queries,
  { id: studentId, schoolId }: Student,
): Promise<void> {
  for (const { title, dueIn, given, questions } of HOMEWORK) {
    const setId = await assignHomework(
      db,
      {
        schoolId,
        studentIds: [studentId],
        title,
        xpPerItem: 10,
        dueAt: at(dueIn + 1, 0),
        questions: Object.entries(questions).map(([prompt, answer]) => ({ prompt, answer })),
      },
      at(dueIn - 7, 15),
    );
    const answers = Object.fromEntries(given.map((text, index) => [index + 1, text]));
    await markAnswers(db, studentId, setId, { answers });
  }

  const thanks = 'Thanks for finishing the last questionnaire. Your Vision score has really moved.';
  const older = await sendComment(
    db,
    { studentId, authorRole: 'Programme lead', body: thanks },
    at(-85, 11),
  );
  await markRead(db, studentId, older, at(-84, 8));

  const plan =
    'Good to see your plan for the mocks, Maya. Bring it to form time and we can find a slot for chemistry together.';
  await sendComment(db, { studentId, authorRole: 'Form tutor', body: plan }, at(-1, 14));
}
