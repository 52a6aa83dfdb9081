import { render, screen } from '@testing-library/react-native';

import { AppText } from '../../components/AppText';
import { i18n } from '../../i18n';

beforeEach(() => i18n.changeLanguage('en'));

it('uses the Arabic font for an Arabic name in the English layout', () => {
  render(<AppText>عمر حسن</AppText>);

  expect(screen.getByText(/عمر حسن/)).toHaveStyle({ fontFamily: 'IBMPlexSansArabic_400Regular' });
});

it('uses the Arabic font for an Arabic word in an English sentence', () => {
  render(<AppText>Well done, عمر</AppText>);

  expect(screen.getByText('عمر')).toHaveStyle({ fontFamily: 'IBMPlexSansArabic_400Regular' });
});

it('aligns an English name with the Arabic layout', async () => {
  await i18n.changeLanguage('ar');

  render(<AppText>Omar Hassan</AppText>);

  expect(screen.getByText(/Omar Hassan/)).toHaveStyle({ writingDirection: 'rtl' });
});

it('keeps a score left to right in the Arabic layout', async () => {
  await i18n.changeLanguage('ar');

  render(<AppText>18 / 20</AppText>);

  expect(screen.getByText('\u206618 / 20\u2069')).toBeOnTheScreen();
});
