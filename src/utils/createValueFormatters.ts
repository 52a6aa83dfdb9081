import type { TFunction } from 'i18next';

import { isolateText, type TextDirection } from './bidi';
import { formatDecimal } from './money';

const EGYPTIAN_MOBILE = /^(\+20)(\d{3})(\d{3})(\d{4})$/;

export function createValueFormatters(direction: TextDirection, t: TFunction) {
  function formatAmount(amount: string): string {
    return isolateText(formatDecimal(amount), direction);
  }

  /** The short name of an ISO 4217 currency, or the code itself when it has no translation. */
  function formatCurrency(currency: string): string {
    return t(`common.currencies.${currency}`, { defaultValue: currency });
  }

  function formatMoney(amount: string, currency: string): string {
    return `${formatAmount(amount)} ${formatCurrency(currency)}`;
  }

  function formatNumber(value: number): string {
    return String(Number(value.toFixed(2)));
  }

  function formatPercentage(percentage: number | null): string {
    return percentage === null ? '—' : `${Math.round(percentage)}%`;
  }

  function formatScore(score: number, maxScore: number): string {
    return t('common.scoreOutOf', { score: formatNumber(score), maxScore: formatNumber(maxScore) });
  }

  /** Groups an Egyptian mobile number with no-break spaces. Any other number stays ungrouped. */
  function formatPhone(phone: string): string {
    return isolateText(phone.replace(EGYPTIAN_MOBILE, '$1\u00A0$2\u00A0$3\u00A0$4'), direction);
  }

  // Hermes has no Intl.ListFormat.
  function formatList(items: readonly string[]): string {
    const isolatedItems = items.map((item) => isolateText(item, direction));
    const lastItem = isolatedItems.pop() ?? '';
    if (isolatedItems.length === 0) return lastItem;
    const leadingItems = isolatedItems.join(t('common.listSeparator'));
    return `${leadingItems}${t('common.listLastSeparator')}${lastItem}`;
  }

  function joinDetails(details: readonly (string | null | undefined | false)[]): string {
    return details.flatMap((detail) => (detail ? isolateText(detail, direction) : [])).join(' · ');
  }

  return {
    formatAmount,
    formatCurrency,
    formatMoney,
    formatNumber,
    formatPercentage,
    formatScore,
    formatPhone,
    formatList,
    joinDetails,
  };
}
