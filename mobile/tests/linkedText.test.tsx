import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LinkedText } from '../src/components/LinkedText';

test('a web address opens without the punctuation after it', () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockReturnValue(undefined);
  render(<LinkedText text="Listen first (https://example.org/watch?v=1)." />);
  fireEvent.press(screen.getByRole('link'));
  expect(openUrl).toHaveBeenCalledWith('https://example.org/watch?v=1');
});

test('other schemes and markup stay text', () => {
  render(<LinkedText text={'javascript:alert(1) <a href="tel:123">call</a>'} />);
  expect(screen.queryByRole('link')).toBeNull();
});
