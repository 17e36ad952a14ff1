import { fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime } from '../support/pickDateTime';
import { renderApp } from '../support/renderApp';
import { sharedBackend } from '../support/sharedBackend';

async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function fillAboutStep(age: number) {
  const device = await renderApp({ user: await sharedBackend.createTestUser() });
  await enterText('Name', 'Meera');
  await press('radio', 'Female');
  await pickDateTime('Birth date', new Date(new Date().getFullYear() - age, 0, 1));
  await press('checkbox', /I agree/);
  await press('button', 'Continue');
  return device;
}

async function fillBodyStep() {
  await press('radio', 'kg and cm');
  await enterText('Height', '165');
  await enterText('Weight', '70');
  await press('radio', 'Moderately active');
  await press('button', 'Continue');
}

async function fillGoalStep(targetWeight: string) {
  await press('radio', 'Lose weight');
  await enterText('Target weight', targetWeight);
  await press('radio', '0.5 kg');
  await press('button', 'Continue');
}

async function skipFoodStep() {
  await screen.findByText('Food you love');
  await press('button', 'Continue');
}

it('shows 1,651 kcal on Today for female, 30, 165 cm, 70 kg, moderate, losing 0.5 kg', async () => {
  await fillAboutStep(30);
  await fillBodyStep();
  await fillGoalStep('65');
  await skipFoodStep();
  await press('button', 'Go to Today');

  expect(await screen.findByText('Hello, Meera')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Calories: 0 of 1,651 kcal')).toBeOnTheScreen();
});

it('resumes with every answer after a restart in the middle of a step', async () => {
  const device = await fillAboutStep(30);
  await press('radio', 'kg and cm');
  await enterText('Height', '165');
  await device.launch();

  expect(await screen.findByLabelText('Height')).toHaveDisplayValue('165');
  await press('button', 'Back');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Meera');
});

it('declines a member under 18', async () => {
  await fillAboutStep(17);

  expect(await screen.findByText('Sorrel is for people who are 18 or older')).toBeOnTheScreen();
});

it('declines a target below BMI 18.5 and offers to keep the weight', async () => {
  await fillAboutStep(30);
  await fillBodyStep();
  await fillGoalStep('45');
  await press('button', 'Keep my weight instead');
  await press('button', 'Continue');
  await skipFoodStep();

  expect(await screen.findByText('Stay around 70 kg')).toBeOnTheScreen();
});
