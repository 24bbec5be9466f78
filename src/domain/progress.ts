/** `part` as a whole percentage of the positive `total`, rounded down so it never claims too much. */
export function calculateProgressPercent(part: number, total: number): number {
  return Number((BigInt(part) * 100n) / BigInt(total));
}

/** Exact division of a non-negative `dividend` by a positive `divisor`, rounded up. */
export function divideRoundingUp(dividend: number, divisor: number): number {
  return Number((BigInt(dividend) + BigInt(divisor) - 1n) / BigInt(divisor));
}
