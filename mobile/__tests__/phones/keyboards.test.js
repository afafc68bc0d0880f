import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { render, screen } from '@testing-library/react-native';
import TextBox from '../../components/forms/TextBox';
import { ThemeContext, themes } from '../../src/theme';

test('a multi-line field leaves scrolling to its page, which lifts it over the keyboard', () => {
  render(
    <ThemeContext value={themes.light}>
      <TextBox label="Note" multiline />
    </ThemeContext>,
  );
  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});

test('only fields that take more than a number ask for a keyboard that Android shows as letters', () => {
  const screens = path.join(__dirname, '../../screens');
  const asking = readdirSync(screens, { recursive: true }).filter(
    (file) => file.endsWith('.js') && /punctuat/.test(readFileSync(path.join(screens, file), 'utf8')),
  );
  expect(asking.map((file) => path.basename(file)).sort()).toEqual(['LiftFields.js', 'PinField.js']);
});
