/** A report with this many flags enters the moderation queue. */
export const QUEUE_FLAG_COUNT = 3;

export const FLAG_REASONS = ['wrong_wait', 'wrong_status', 'offensive', 'spam', 'other'] as const;

export type FlagReason = (typeof FLAG_REASONS)[number];
export type FlagReasonCounts = Partial<Record<FlagReason, number>>;
