import fc from 'fast-check';
import * as v from 'valibot';

import { addStop, moveStop, removeStop, setStopMinutes, stepStopMinutes } from './stopEdits';
import { createStopPlan, getStopPositions, stopPlanSchema } from './stops';

function createPlan(minutes, overrides = {}) {
  const plan = createStopPlan();
  return {
    ...plan,
    stopMode: 'each',
    stopCount: String(minutes.length),
    stopMins: plan.stopMins.map((blank, index) => minutes[index] ?? blank),
    ...overrides,
  };
}

const getMinutesInUse = (plan) => plan.stopMins.slice(0, Number(plan.stopCount));

test('the first stop added to a blank trip lasts 15 minutes', () => {
  expect(addStop(createStopPlan(), 0.3)).toMatchObject({
    stopMode: 'average',
    stopCount: '1',
    avgStopMin: '15',
  });
});

test('a stop added in Average mode keeps the mode and the average', () => {
  const plan = createPlan([''], { stopMode: 'average', avgStopMin: '20' });

  expect(addStop(plan, 0.3)).toMatchObject({
    stopMode: 'average',
    stopCount: '2',
    avgStopMin: '20',
  });
});

test('an added stop is numbered by its position', () => {
  expect(getMinutesInUse(addStop(createPlan(['10', '20', '30']), 0.3))).toEqual([
    '10',
    '15',
    '20',
    '30',
  ]);
});

test('adding a stop leaves the others where they were', () => {
  expect(getStopPositions(addStop(createPlan(['10', '20', '30']), 0.3))).toEqual([
    0.25, 0.3, 0.5, 0.75,
  ]);
});

test('a tenth stop is refused', () => {
  const plan = createPlan(Array(9).fill('10'));

  expect(addStop(plan, 0.33)).toBe(plan);
});

test('minutes hidden by a lower stop count survive an added stop', () => {
  const plan = createPlan(['10', '45'], { stopCount: '1' });

  expect(addStop(plan, 0.9).stopMins.slice(0, 3)).toEqual(['10', '15', '45']);
});

test('a stop moved past another keeps its minutes', () => {
  expect(getMinutesInUse(moveStop(createPlan(['10', '20', '30']), 0, 0.6))).toEqual([
    '20',
    '10',
    '30',
  ]);
});

test('removing a stop renumbers the later ones', () => {
  expect(getMinutesInUse(removeStop(createPlan(['10', '20', '30']), 1))).toEqual(['10', '30']);
});

test('changing one stop in Average mode seeds the others with the average, not older values', () => {
  const plan = setStopMinutes(
    createPlan(['5', '5', ''], { stopMode: 'average', avgStopMin: '20' }),
    1,
    '45',
  );

  expect([plan.stopMode, getMinutesInUse(plan)]).toEqual(['each', ['20', '45', '20']]);
});

test.each([
  ['20', 1, 25],
  ['22', -1, 20],
  ['', 1, 5],
  ['0', -1, null],
  ['1440', 1, null],
])('"%s" minutes stepped by %i gives %s', (text, direction, expected) => {
  expect(stepStopMinutes(text, direction)).toBe(expected);
});

test('any sequence of edits leaves a storable plan with its stops in route order', () => {
  const editArbitrary = fc.record({
    kind: fc.constantFrom('add', 'add', 'move', 'remove'),
    seed: fc.nat(),
    position: fc.integer({ min: 0, max: 20 }).map((step) => step / 20),
  });
  const applyEdit = (plan, { kind, seed, position }) => {
    const index = seed % Number(plan.stopCount);
    if (kind === 'add') return addStop(plan, position);
    return kind === 'move' ? moveStop(plan, index, position) : removeStop(plan, index);
  };

  fc.assert(
    fc.property(fc.array(editArbitrary, { maxLength: 40, size: 'max' }), (edits) => {
      const plan = v.parse(stopPlanSchema, edits.reduce(applyEdit, createStopPlan()));
      const positions = plan.stopPositions.slice(0, Number(plan.stopCount));

      expect(getStopPositions(plan)).toEqual([...positions].sort((a, b) => a - b));
    }),
  );
});
