import { habits } from './habits';

test('has no habit that tells the member to skip or restrict food', () => {
  const restrictiveWords = /\b(skip|fast|fasting|avoid|cut|less|fewer|stop|instead|don’t|no)\b/i;
  expect(Object.values(habits.templates).filter((text) => restrictiveWords.test(text))).toEqual([]);
});
