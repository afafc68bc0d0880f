import { fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import { ChoiceField, TapGuard, TextField } from '../components';
import { useInputForm } from '../src/hooks/forms';
import { pass, type } from './support';

const schema = z.object({ load: z.string().min(1, 'Enter a load'), unit: z.string() });

const LoadForm = ({ label = 'Load', units = ['kg'], save, ...box }) => {
  const form = useInputForm(schema, { load: '', unit: 'kg' }, save);
  return (
    <TapGuard>
      <TextField form={form} name="load" label={label} last {...box} />
      <ChoiceField form={form} name="unit" label="Unit" options={units.map((value) => ({ value, title: value }))} />
    </TapGuard>
  );
};

const pressReturn = async () => {
  fireEvent(screen.getByLabelText('Load'), 'submitEditing');
  await pass(10);
};

test('a field follows its label, options and handlers', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<LoadForm onFocus={first} />);
  screen.rerender(<LoadForm onFocus={first} label="Weight" units={['kg', 'lb']} />);
  expect(screen.getByRole('radio', { name: 'lb' })).toBeOnTheScreen();

  screen.rerender(<LoadForm onFocus={second} label="Weight" />);
  fireEvent(screen.getByLabelText('Weight'), 'focus');
  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalled();
});

test("a field's error comes and goes though its props stay the same", async () => {
  render(<LoadForm />);
  await pressReturn();
  expect(screen.getByText('Enter a load')).toBeOnTheScreen();
  await type('Load', '60');
  expect(screen.queryByText('Enter a load')).toBeNull();
});

test('the return key of a field that was not redrawn calls the latest save', async () => {
  const [first, second] = [jest.fn(), jest.fn()];
  render(<LoadForm save={first} />);
  await type('Load', '60');
  screen.rerender(<LoadForm save={second} />);
  await pressReturn();
  expect(first).not.toHaveBeenCalled();
  expect(second).toHaveBeenCalledWith({ load: '60', unit: 'kg' });
});
