import type { QuestionItem } from '@fivefold/core/shapes/questionnaire';

type Statement = Pick<QuestionItem, 'id' | 'dimension' | 'text'> & { reversed?: true };

// Stored answers point at these ids: reword a statement freely, but never reuse its id for a new idea.
const IN_ORDER: Statement[] = [
  { id: 'v1', dimension: 'V', text: 'I set myself targets for my school work.' },
  { id: 'e1', dimension: 'E', text: 'I get on with my homework before anyone reminds me.' },
  { id: 's1', dimension: 'S', text: 'I keep all my deadlines in one place.' },
  { id: 'p1', dimension: 'P', text: 'I quiz myself from memory when I revise.' },
  { id: 'a1', dimension: 'A', text: 'I ask for help when I am stuck.' },

  { id: 'v2', dimension: 'V', text: 'I think about what I want to do after I leave school.' },
  { id: 'e2', dimension: 'E', text: 'I keep working when a task gets boring.' },
  { id: 's2', dimension: 'S', text: 'I plan when I will do each piece of work.' },
  { id: 'p2', dimension: 'P', text: 'I spread my revision over several days.' },
  { id: 'a2', dimension: 'A', text: 'I put myself down when I make a mistake.', reversed: true },

  { id: 'v3', dimension: 'V', text: 'I remind myself why my school work matters to me.' },
  { id: 'e3', dimension: 'E', text: 'I put distractions out of reach when I study.' },
  { id: 's3', dimension: 'S', text: 'I leave homework until the last minute.', reversed: true },
  { id: 'p3', dimension: 'P', text: 'I redo questions that I got wrong.' },
  { id: 'a3', dimension: 'A', text: 'I use my teachers’ feedback in my next piece of work.' },

  { id: 'v4', dimension: 'V', text: 'I find out where my subjects could take me.' },
  { id: 'e4', dimension: 'E', text: 'I rush my work just to get it over with.', reversed: true },
  { id: 's4', dimension: 'S', text: 'I split big tasks into smaller steps.' },
  { id: 'p4', dimension: 'P', text: 'I explain what I have learned in my own words.' },
  { id: 'a4', dimension: 'A', text: 'I have a go at questions even when I might be wrong.' },

  { id: 'v5', dimension: 'V', text: 'I check how close I am to reaching my goals.' },
  { id: 'e5', dimension: 'E', text: 'I study outside lessons on most school days.' },
  { id: 's5', dimension: 'S', text: 'I keep my notes in order.' },
  { id: 'p5', dimension: 'P', text: 'I skip the hard topics when I revise.', reversed: true },
  { id: 'a5', dimension: 'A', text: 'I do something to calm myself when school feels stressful.' },

  { id: 'v6', dimension: 'V', text: 'I talk to someone about my hopes for the future.' },
  { id: 'e6', dimension: 'E', text: 'I work hard in the subjects I like least.' },
  { id: 's6', dimension: 'S', text: 'I bring the right things to each lesson.' },
  { id: 'p6', dimension: 'P', text: 'I go back over topics from earlier weeks.' },
  { id: 'a6', dimension: 'A', text: 'I change how I study after a disappointing mark.' },
];

export const STATEMENTS: QuestionItem[] = IN_ORDER.map((statement, index) => ({
  reversed: false,
  ...statement,
  order: index + 1,
}));
