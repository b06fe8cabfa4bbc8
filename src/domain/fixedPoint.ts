/** Writes a count of 10^-decimals units as plain decimal text: (4550, 2) gives "45.50". */
export function fixedPointText(units: number, decimals: number): string {
  const digits = String(units).padStart(decimals + 1, '0');
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

export function groupThousands(decimalText: string): string {
  return decimalText.replace(/^\d+/, whole => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}
