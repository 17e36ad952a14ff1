import { listLocalDates } from '../dates';
import { CUISINES, RESTRICTIONS } from '../diet';
import { chooseHabit, type HabitContext } from './chooseHabit';
import { HABIT_KINDS, type HabitKind, listEligibleHabits } from './habitTemplates';

const onTrackDay = {
  kcal: 1800,
  proteinG: 110,
  fiberG: 30,
  loggedSlotCount: 3,
  waterMl: 2400,
  steps: 9000,
};

function createContext(changes: Partial<HabitContext> = {}): HabitContext {
  return {
    date: '2027-01-14',
    days: Array(7).fill(onTrackDay),
    goals: { kcal: 1800, proteinG: 110, waterMl: 2400, steps: 8000 },
    diet: { cuisines: [], restrictions: [] },
    history: [],
    ...changes,
  };
}

function simulateDays(changes: Partial<HabitContext>, completedKind?: HabitKind) {
  const history: HabitContext['history'][number][] = [];
  for (const date of listLocalDates('2027-01-01', 90)) {
    const choice = chooseHabit(createContext({ ...changes, date, history: history.slice(-28) }));
    history.push({ ...choice, date, done: choice.kind === completedKind });
  }
  return history;
}

function listEligibleIds(diet: HabitContext['diet']) {
  return listEligibleHabits(diet).map(({ id }) => id);
}

describe('chooseHabit', () => {
  test.each([
    ['protein', { proteinG: 50 }, 50],
    ['fiber', { fiberG: 10 }, 10],
    ['water', { waterMl: 900 }, 900],
    ['regularity', { loggedSlotCount: 1 }, 1],
    ['steps', { steps: 3000 }, 3000],
  ])('chooses %s when it is furthest from its goal, and says why', (kind, changes, value) => {
    const days = Array(7).fill({ ...onTrackDay, ...changes });
    expect(chooseHabit(createContext({ days }))).toMatchObject({
      kind,
      reason: { status: 'below_goal', value },
    });
  });

  test('leaves unlogged days out of the averages', () => {
    const days = [onTrackDay, onTrackDay, {}, {}, {}, {}, {}];
    expect(chooseHabit(createContext({ days })).reason.status).toBe('on_track');
  });

  test('repeats no habit within a week, even with every restriction and one dominant gap', () => {
    const ids = simulateDays({
      days: Array(7).fill({ ...onTrackDay, proteinG: 5 }),
      diet: { cuisines: [], restrictions: RESTRICTIONS },
    }).map(({ templateId }) => templateId);
    ids.forEach((id, index) => expect(ids.slice(index + 1, index + 8)).not.toContain(id));
  });

  test.each(HABIT_KINDS)('favours %s habits when the member completes them', (kind) => {
    const count = simulateDays({}, kind).filter((habit) => habit.kind === kind).length;
    expect(count).toBeGreaterThan(90 / 3);
  });

  test('offers every kind within four weeks, and a kind with a gap more often', () => {
    const days = Array(7).fill({ ...onTrackDay, proteinG: 85, fiberG: 20 });
    const kinds = simulateDays({ days }).map(({ kind }) => kind);
    const countKind = (kind: HabitKind) => kinds.filter((other) => other === kind).length;
    expect(new Set(kinds.slice(-28)).size).toBe(HABIT_KINDS.length);
    expect(countKind('protein')).toBeGreaterThan(countKind('mindful') * 2);
  });

  test('offers every other habit before a swapped one returns', () => {
    const context = createContext();
    const eligibleIds = listEligibleIds(context.diet);
    const swappedIds: string[] = [];
    eligibleIds.forEach(() => swappedIds.push(chooseHabit(context, swappedIds).templateId));
    expect(new Set(swappedIds).size).toBe(eligibleIds.length);
    expect(chooseHabit(context, swappedIds).templateId).toBe(swappedIds[0]);
  });
});

describe('listEligibleHabits', () => {
  test('has at least 40 habits for a member without a cuisine', () => {
    expect(listEligibleIds({ cuisines: [], restrictions: [] }).length).toBeGreaterThanOrEqual(40);
  });

  test('offers a regional habit only with its cuisine', () => {
    expect(listEligibleIds({ cuisines: ['indian'], restrictions: [] })).toContain('extraDal');
    expect(listEligibleIds({ cuisines: ['italian'], restrictions: [] })).not.toContain('extraDal');
  });

  test.each(['yogurtSnack', 'boiledEgg', 'curdWithLunch', 'tunaSalad'])(
    'does not offer %s to a vegan',
    (id) => {
      expect(listEligibleIds({ cuisines: CUISINES, restrictions: ['vegan'] })).not.toContain(id);
    },
  );
});
