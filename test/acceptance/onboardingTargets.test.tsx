import { screen } from '@testing-library/react-native';

import { pickDateTime } from '../support/pickDateTime';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressByRole } from '../support/screenActions';
import { sharedBackend } from '../support/sharedBackend';

async function fillAboutStep(age: number) {
  const device = await renderApp({ user: await sharedBackend.createTestUser() });
  await fillField('Name', 'Meera');
  await pressByRole('radio', 'Female');
  await pickDateTime('Birth date', new Date(new Date().getFullYear() - age, 0, 1));
  await pressByRole('checkbox', /I agree/);
  await pressButton('Continue');
  return device;
}

async function fillBodyStep() {
  await pressByRole('radio', 'kg and cm');
  await fillField('Height', '165');
  await fillField('Weight', '70');
  await pressByRole('radio', 'Moderately active');
  await pressButton('Continue');
}

async function fillGoalStep(targetWeight: string) {
  await pressByRole('radio', 'Lose weight');
  await fillField('Target weight', targetWeight);
  await pressByRole('radio', '0.5 kg');
  await pressButton('Continue');
}

async function skipFoodStep() {
  await screen.findByText('Food you love');
  await pressButton('Continue');
}

test('shows 1,651 kcal on Today for female, 30, 165 cm, 70 kg, moderate, losing 0.5 kg', async () => {
  await fillAboutStep(30);
  await fillBodyStep();
  await fillGoalStep('65');
  await skipFoodStep();
  await pressButton('Go to Today');

  expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Calories: 0 of 1,651 kcal')).toBeOnTheScreen();
});

test('resumes with every answer after a restart in the middle of a step', async () => {
  const device = await fillAboutStep(30);
  await pressByRole('radio', 'kg and cm');
  await fillField('Height', '165');
  await device.launch();

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('165');
  await pressButton('Back');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Meera');
});

test('declines a member under 18', async () => {
  await fillAboutStep(17);

  expect(await screen.findByText('Sorrel is for people who are 18 or older')).toBeOnTheScreen();
});

test('declines a target below BMI 18.5 and offers to keep the weight', async () => {
  await fillAboutStep(30);
  await fillBodyStep();
  await fillGoalStep('45');
  await pressButton('Keep my weight instead');
  await pressButton('Continue');
  await skipFoodStep();

  expect(await screen.findByText('Stay around 70 kg')).toBeOnTheScreen();
});
