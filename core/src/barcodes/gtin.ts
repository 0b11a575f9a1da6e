/** The digit that completes `body`, by GS1's alternating weights of 3 and 1 from the right. */
export function checkDigitOf(body: string): string {
  const sum = [...body].reverse().reduce((total, digit, i) => total + Number(digit) * (i % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

const checks = (code: string) => checkDigitOf(code.slice(0, -1)) === code.slice(-1);

/** UPC-E leaves out a run of zeros, and its check digit is that of the full number. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const kept = mode <= '2' ? 3 : mode === '3' ? 4 : mode === '4' ? 5 : 6;
  const head = code.slice(0, kept) + (mode <= '2' ? mode : '');
  const tail = code.slice(kept, mode <= '4' ? 6 : 7);
  return head + tail.padStart(11 - head.length, '0') + code.charAt(7);
}

const isUpcE = (code: string) => /^[01]\d{7}$/.test(code) && checks(expandUpcE(code));

const GS1_LINK = /^https?:\/\/[^?#]+\/01\/(\d{8,14})(?:[/?#]|$)/i;

/**
 * The one spelling of a product number, whichever scanner read it: 8 digits for EAN-8 and UPC-E, 13 for EAN-13
 * and UPC-A, 14 for a case. Also reads a GS1 link from a QR code. Undefined if the check digit is wrong.
 */
export function toGtin(text: string): string | undefined {
  const digits = GS1_LINK.exec(text)?.[1] ?? text.replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits) || /^0+$/.test(digits)) return undefined;
  if (!checks(digits) && !isUpcE(digits)) return undefined;
  const significant = digits.replace(/^0+/, '');
  return significant.padStart(significant.length <= 8 ? 8 : 13, '0');
}
