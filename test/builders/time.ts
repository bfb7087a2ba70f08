/** Tuesday 2027-01-12, 09:30 in Asia/Kolkata. */
export const NOW = Date.parse('2027-01-12T09:30:00+05:30');
