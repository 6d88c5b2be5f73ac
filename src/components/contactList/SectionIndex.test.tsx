import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '../../i18n';
import { SectionIndex } from './SectionIndex';

const LETTER_HEIGHT = 17;

test('follows a drag that drifts off the strip', () => {
  render(
    <I18nextProvider i18n={i18n}>
      <SectionIndex onSelect={jest.fn()} />
    </I18nextProvider>,
  );
  const strip = screen.getByRole('adjustable');

  fireEvent(strip, 'responderGrant', { nativeEvent: { pageY: 205, locationY: 5 } });
  fireEvent(strip, 'responderMove', { nativeEvent: { pageY: 205 + 12 * LETTER_HEIGHT, locationY: 3 } });

  expect(strip).toHaveAccessibilityValue({ text: 'M' });
});
