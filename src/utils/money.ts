export function isPositiveAmount(amount: string): boolean {
  return Number(amount) > 0;
}

export function isNegativeAmount(amount: string): boolean {
  return Number(amount) < 0;
}

export function getAbsoluteAmount(amount: string): string {
  return amount.replace('-', '');
}

/** Groups the digits of a decimal string and pads it to 2 decimals, with no float conversion. */
export function formatDecimal(amount: string): string {
  const [integerPart = '0', fractionPart = ''] = amount.split('.');
  return `${integerPart.replace(/\B(?=(\d{3})+$)/g, ',')}.${fractionPart.padEnd(2, '0')}`;
}

/** How much of `totalDue` is paid, for a progress bar. A payment against nothing due is 100. */
export function getPaidPercentage(totalPaid: string, totalDue: string): number {
  if (!isPositiveAmount(totalDue)) return 100;
  return Math.min(100, (Number(totalPaid) / Number(totalDue)) * 100);
}
