import {
  bodySectionSchema,
  createAboutSectionSchema,
  goalSectionSchema,
  type ProfileDraft,
} from './profileSections';

const DRAFT: ProfileDraft = {
  displayName: 'Meera',
  sex: 'female',
  birthDate: '1997-01-01',
  termsAcceptedAt: 1,
  units: { weight: 'kg', height: 'cm', volume: 'ml' },
  heightCm: 165,
  weightKg: 70,
  activity: 'moderate',
  goal: 'lose',
  targetWeightKg: 65,
  weeklyRateKg: 0.5,
};

describe('about section', () => {
  const schema = createAboutSectionSchema('2027-01-14');

  test.each([
    ['2009-01-14', true],
    ['2009-01-15', false],
    ['2030-01-01', false],
  ])('birthDate %s is accepted: %s', (birthDate, isAccepted) => {
    expect(schema.safeParse({ ...DRAFT, birthDate }).success).toBe(isAccepted);
  });

  test.each([
    [' +1 (555) 010-0123 ', '+1 (555) 010-0123'],
    ['\u202a+44\u00a020 7946\u20110000\u202c', '+44 20 7946-0000'],
    ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['  ', undefined],
  ])('normalises phone %j to %j', (phone, expectedPhone) => {
    expect(schema.parse({ ...DRAFT, phone }).phone).toBe(expectedPhone);
  });

  test.each([
    { phone: 'call me' },
    { phone: '123' },
    { displayName: ' ' },
    { termsAcceptedAt: null },
  ])('rejects %j', (overrides) => {
    expect(schema.safeParse({ ...DRAFT, ...overrides }).success).toBe(false);
  });
});

test.each([{ heightCm: 99 }, { heightCm: 251 }, { weightKg: 29.9 }, { weightKg: 301 }])(
  'body section rejects %j',
  (overrides) => {
    expect(bodySectionSchema.safeParse({ ...DRAFT, ...overrides }).success).toBe(false);
  },
);

describe('goal section', () => {
  test.each([
    [{ targetWeightKg: 50.3 }, 'target_underweight'],
    [{ targetWeightKg: 70 }, 'target_not_lower'],
    [{ goal: 'gain', targetWeightKg: 70 }, 'target_not_higher'],
    [{ targetWeightKg: null }, 'target_out_of_range'],
    [{ targetWeightKg: undefined }, 'target_out_of_range'],
  ])('rejects %j as %s', (overrides, expectedMessage) => {
    const { error } = goalSectionSchema.safeParse({ ...DRAFT, ...overrides });
    expect(error?.issues).toMatchObject([{ path: ['targetWeightKg'], message: expectedMessage }]);
  });

  test('accepts a target just above BMI 18.5', () => {
    expect(goalSectionSchema.safeParse({ ...DRAFT, targetWeightKg: 50.4 }).success).toBe(true);
  });

  test('replaces the target with the current weight for keep', () => {
    const { targetWeightKg: _, ...draft } = DRAFT;
    expect(goalSectionSchema.parse({ ...draft, goal: 'keep' }).targetWeightKg).toBe(70);
  });
});
