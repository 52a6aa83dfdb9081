import { render, screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { AppText } from '../../components/AppText';
import { i18n } from '../../i18n';

afterEach(() => jest.restoreAllMocks());

function setNativeLayoutToRtl() {
  const constants = I18nManager.getConstants();
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ ...constants, isRTL: true });
}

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

it('aligns Arabic text `left`, which a right-to-left iOS layout mirrors', async () => {
  await i18n.changeLanguage('ar');
  setNativeLayoutToRtl();

  render(<AppText>الحضور</AppText>);

  expect(screen.getByText('الحضور')).toHaveStyle({ textAlign: 'left' });
});

it('aligns the lines of an Arabic note to the right in the English layout', () => {
  render(<AppText align="script">مستوى ممتاز</AppText>);

  expect(screen.getByText('مستوى ممتاز')).toHaveStyle({ textAlign: 'right' });
});

it('aligns text to the start edge of a given direction', () => {
  render(<AppText direction="rtl">12</AppText>);

  expect(screen.getByText('12')).toHaveStyle({ textAlign: 'right' });
});

it('keeps a score left to right in the Arabic layout', async () => {
  await i18n.changeLanguage('ar');

  render(<AppText>18 / 20</AppText>);

  expect(screen.getByText('\u206618 / 20\u2069')).toBeOnTheScreen();
});
