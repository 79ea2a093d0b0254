import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, SECOND } from '@fivefold/core/durations';
import { simulatedDevice } from './support/simulatedDevice';
import { startWorld } from './support/world';

const world = await startWorld();

const device = fc.nat(2);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      device,
      act: fc.constantFrom('task', 'delete', 'answer', 'reflection'),
      record: fc.nat(1),
      value: fc.integer({ min: 1, max: 5 }),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      device,
      act: fc.constant('sync'),
      network: fc.constantFrom('working', 'down', 'losesReplies', 'repeats', 'delays'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ device, act: fc.constantFrom('restart', 'deliverDelayed') }),
  },
);

function editFor({ act, record, value }, { id, cycle }) {
  const itemId = ['v1', 'e1'][record];
  return {
    task: [
      'tasks',
      {
        id: `${id}-${record}`,
        title: `Title ${value}`,
        dueAt: null,
        dimension: null,
        done: value > 3,
      },
    ],
    delete: ['tasks', { id: `${id}-${record}`, deleted: true }],
    answer: ['answers', { id: `${cycle.id}/${itemId}`, cycleId: cycle.id, itemId, value }],
    reflection: [
      'activityProgress',
      {
        id: ['blank-page', 'two-roads'][record],
        responses: [`Thought ${value}`],
        state: 'inProgress',
      },
    ],
  }[act];
}

test('whatever the clocks, restarts and network do, every device ends with each record’s latest edit', async () => {
  const clockErrors = fc.array(fc.constantFrom(0, DAY, -DAY, 90 * SECOND), {
    minLength: 3,
    maxLength: 3,
  });
  const property = fc.asyncProperty(
    clockErrors,
    fc.array(step, { minLength: 15, maxLength: 40 }),
    async (errors, steps) => {
      world.stopClockAt(Date.now());
      const student = await world.addStudentInCycle();
      const devices = await Promise.all(
        errors.map((clockError) => simulatedDevice(world, student, { clockError })),
      );
      const latest = new Map();

      for (const action of steps) {
        world.stopClockAt(world.at(SECOND));
        const phone = devices[action.device];
        const [table, row] = editFor(action, student) ?? [];
        if (row) {
          await phone.records().edit(table, row);
          latest.set(row.id, [table, row]);
          expect(phone.shows(table, row.id)).toMatchObject(row);
        } else await phone[action.act](action.network);
      }

      for (const act of ['sync', 'deliverDelayed', 'sync']) {
        for (const phone of devices) await phone[act]('working');
      }
      for (const phone of devices) {
        for (const [table, row] of latest.values()) {
          expect(phone.shows(table, row.id) ?? { id: row.id, deleted: true }).toMatchObject(row);
        }
        expect(phone.unsent()).toEqual([]);
        phone.stop();
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20 });
});

const task = (id, title) => ({ id, title, dueAt: null, dimension: null, done: false });

test('a refused edit stays on the device with its reason, and blocks nothing behind it', async () => {
  const student = await world.addStudent();
  const phone = await simulatedDevice(world, student);
  await phone.records().edit('tasks', task('too-long', 'x'.repeat(121)));
  await phone.records().edit('tasks', task('fine', 'Fine'));
  await phone.sync('working');
  await phone.restart();
  expect((await student.call('GET', '/tasks')).body).toMatchObject([{ id: 'fine' }]);
  expect(phone.unsent()).toMatchObject([
    { row: { title: 'x'.repeat(121) }, refusal: expect.stringContaining('120') },
  ]);

  await phone.records().edit('tasks', task('too-long', 'Shorter'));
  await phone.sync('working');
  expect(phone.unsent()).toEqual([]);
  phone.stop();
});

test('a full device gives up what it can fetch again, to keep what it cannot', async () => {
  const phone = await simulatedDevice(world, await world.addStudent());
  await phone.sync('down');
  phone.fillUp();
  await phone.records().edit('tasks', task('precious', 'Keep me'));
  await phone.restart();
  expect(phone.shows('tasks', 'precious')).toMatchObject({ title: 'Keep me' });
  phone.stop();
});
