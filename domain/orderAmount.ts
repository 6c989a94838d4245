import Big from 'big.js';

/** Returns `quantity` × `unitPrice`, rounded half up. Floating point would make 0.7 × 325 one yen too small. */
export function calculateLineAmount(quantity: string, unitPrice: number): number {
  return new Big(quantity).times(unitPrice).round(0, Big.roundHalfUp).toNumber();
}

/** Each line is rounded before it is added. */
export function calculateOrderTotal(lines: { quantity: string; unitPrice: number }[]): number {
  return lines.reduce((total, line) => total + calculateLineAmount(line.quantity, line.unitPrice), 0);
}
