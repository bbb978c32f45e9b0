import type { Insurance } from './bike';
import { toDayIndex } from './time';

const EXPIRY_WARNING_DAYS = 30;

/** `none` has no details at all; `noExpiryDate` has some, but no `validUntil`. */
type InsuranceStatus = 'none' | 'noExpiryDate' | 'valid' | 'expiresSoon' | 'expired';

/** Cover includes the day `validUntil`. `today` is a YYYY-MM-DD day. */
export function getInsuranceStatus(insurance: Insurance, today: string): InsuranceStatus {
  const { insurer, policyNo, claimsPhone, validUntil } = insurance;
  if (!validUntil) return insurer || policyNo || claimsPhone ? 'noExpiryDate' : 'none';

  const remainingDayCount = toDayIndex(validUntil) - toDayIndex(today);
  if (remainingDayCount < 0) return 'expired';
  return remainingDayCount <= EXPIRY_WARNING_DAYS ? 'expiresSoon' : 'valid';
}
